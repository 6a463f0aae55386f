// Runs in the page before the app, and notes what each picture that the map draws holds.
(() => {
  const SIDE = 24;
  const probe = (window.mapProbe = { pictures: [] });
  const gl = WebGL2RenderingContext.prototype;
  const thumbnail = new OffscreenCanvas(SIDE, SIDE).getContext('2d', { willReadFrequently: true });
  let isDrawing = false;

  function look(canvas) {
    isDrawing = false;
    thumbnail.drawImage(canvas, 0, 0, SIDE, SIDE);
    const { data } = thumbnail.getImageData(0, 0, SIDE, SIDE);
    let [hash, grey] = [0, 0];
    for (let at = 0; at < data.length; at += 4) {
      const [red, green, blue] = data.subarray(at, at + 3);
      hash = (Math.imul(hash, 31) + (red << 16) + (green << 8) + blue) | 0;
      if (Math.max(red, green, blue) - Math.min(red, green, blue) <= 2 && red > 90 && red < 170) grey++;
    }
    probe.latest = data;
    const bare = probe.bare ?? data;
    const covered = data.filter(
      (_, at) =>
        at % 4 === 0 && [0, 1, 2].some((channel) => Math.abs(data[at + channel] - bare[at + channel]) > 8),
    );
    probe.pictures.push({
      atMs: performance.now(),
      hash,
      colours: new Set(new Uint32Array(data.buffer)).size,
      grey: grey / SIDE ** 2,
      weather: covered.length / SIDE ** 2,
    });
  }

  const { clear } = gl;
  gl.clear = function (buffers) {
    if (!isDrawing) queueMicrotask(() => look(this.canvas));
    isDrawing = true;
    return clear.call(this, buffers);
  };
})();
