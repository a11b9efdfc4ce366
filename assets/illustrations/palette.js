export const BLUE = '#4A90E2';
export const SKY = '#B9D7F8';
export const PINK = '#FF9A9E';
export const ROSE = '#E86A84';
export const LAVENDER = '#A89BF0';
export const VIOLET = '#7C6BDB';
export const AMBER = '#FFD28A';
export const HONEY = '#E9A23B';
export const MINT = '#7FD095';
export const SLATE = '#B4BFD6';
export const INK = '#2E3A59';
export const WHITE = '#FFFFFF';

export const drawLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
