.map-surface,
.map-surface > .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--land);
  font-family: var(--font), sans-serif;
}

.map-surface .map-clear-part {
  position: absolute;
  inset: var(--inset-top) 0 var(--inset-bottom);
  pointer-events: none;
}

.map-surface .map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
}

.map-surface button.map-marker {
  min-width: 44px;
  min-height: 44px;
  justify-content: center;
  border-radius: 14px;
  cursor: pointer;
  pointer-events: auto;
}

.map-surface button.map-marker:active,
.map-surface .leaflet-bar a:active {
  opacity: 0.65;
}

.map-surface .town-name {
  white-space: nowrap;
  color: var(--place-name);
  font-size: 11px;
  letter-spacing: 0.3px;
  transition: opacity 0.2s;
  text-shadow:
    0 0 3px var(--land),
    0 0 6px var(--land);
}

.map-surface .town-name:not([data-clear]) {
  opacity: 0;
}

.map-surface .town-name.large {
  font-size: 12px;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.map-surface .leaflet-top {
  top: var(--inset-top);
}

.map-surface .leaflet-bottom {
  bottom: var(--inset-bottom);
}

.map-surface .leaflet-left .leaflet-control-scale {
  margin: 0 0 8px 16px;
}

.map-surface .leaflet-control-scale-line {
  padding: 0 0 3px;
  border: 0;
  border-bottom: 2px solid var(--place-name);
  background: none;
  color: var(--place-name);
  font-size: 10px;
  text-shadow: none;
}

.map-surface .map-credit {
  position: absolute;
  right: 12px;
  bottom: calc(var(--inset-bottom) + 6px);
  max-width: calc(100% - 130px);
  padding: 1px 4px;
  border-radius: 6px;
  background: color-mix(in srgb, var(--land) 70%, transparent);
  color: var(--place-name);
  font-size: 10px;
  text-align: right;
  pointer-events: none;
}

.map-surface .leaflet-container .leaflet-bar {
  margin: 8px 16px;
  overflow: hidden;
  border: 1px solid var(--control-edge);
  border-radius: 22px;
  box-shadow: none;
}

.map-surface .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  margin: 0 -1px;
  border-color: var(--control-edge);
  background: var(--control);
  color: var(--control-ink);
  font: 20px/44px var(--font);
}

/* Fingers pinch, so only a mouse needs the zoom buttons, and on a narrow map they would cover pins. */
@media (hover: none), (max-width: 479px) {
  .map-surface .leaflet-container .leaflet-bar {
    display: none;
  }
}
