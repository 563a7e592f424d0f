export const CUT_OFF = 'It is cut off: the download is incomplete. Download it again.';
export const DAMAGED = 'It is damaged. Download it again.';
export const HISTORY = 'It is a history file, with every past version of the map. Download the .osm.pbf file instead.';
export const CHANGES = 'It lists changes to the map, not the map itself. Download the .osm.pbf file instead.';
export const WEB_PAGE =
  'It is an HTML page, not map data: the download saved an error or sign-in page. Download it again.';
export const UNSORTED = 'Its contents are out of order. Sort it first: osmium sort FILE -o region.osm.pbf';

export const convertFirst = (reason) => `${reason} Convert it first: osmium cat FILE -o region.osm.pbf`;
