export const drawLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawShape = (path, color) => `<path d="${path}" fill="${color}"/>`;

export const drawCircle = (x, y, radius, color) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

export const drawRectangle = ([x, y, width, height], radius, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
