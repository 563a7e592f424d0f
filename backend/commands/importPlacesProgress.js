const WIDTH = 30;

/** On a terminal, one line that fills up. In a log, a line for each tenth. */
export function progressBar(out = process.stdout) {
  const step = out.isTTY ? 1 : 10;
  let shown = 0;
  return {
    show({ fraction }) {
      const percent = Math.floor((fraction * 100) / step) * step;
      if (percent <= shown || percent >= 100) return;
      shown = percent;
      const line = `[${'#'.repeat(Math.round(fraction * WIDTH)).padEnd(WIDTH)}] ${percent}%`;
      out.write(out.isTTY ? `\r${line}` : `${line}\n`);
    },
    clear() {
      if (!out.isTTY) return;
      out.clearLine(0);
      out.cursorTo(0);
    },
  };
}
