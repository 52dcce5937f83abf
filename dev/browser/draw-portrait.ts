const EDGE_PIXELS = 480;

/** Draws a head and shoulders as a JPEG, in place of a camera's photo. */
export async function drawPortrait(): Promise<File> {
  const canvas = new OffscreenCanvas(EDGE_PIXELS, EDGE_PIXELS);
  const context = canvas.getContext('2d')!;

  function fillEllipse(color: string, centerY: number, radiusX: number, radiusY: number) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(EDGE_PIXELS / 2, centerY, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  }

  context.fillStyle = '#C9D3DC';
  context.fillRect(0, 0, EDGE_PIXELS, EDGE_PIXELS);
  fillEllipse('#33465C', 500, 200, 160);
  fillEllipse('#C28B68', 320, 44, 60);
  fillEllipse('#3A2A22', 185, 104, 112);
  fillEllipse('#D9A17C', 220, 88, 104);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([blob], 'photo.jpg', { type: 'image/jpeg' });
}
