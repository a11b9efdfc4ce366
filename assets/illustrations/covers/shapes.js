import { AMBER, INK, LAVENDER, MINT, PINK, SKY } from '../palette';
import { drawCircle, drawLine } from '../primitives';

const DISC_COLORS = {
  primary: SKY,
  accent: PINK,
  tertiary: LAVENDER,
  warning: AMBER,
  success: MINT,
};

export const drawSmile = (x, y) =>
  drawCircle(x - 8, y, 2.2, INK) +
  drawCircle(x + 8, y, 2.2, INK) +
  drawLine(`M${x - 4} ${y + 6}q4 4 8 0`, INK, 2);

export const rotateShapes = (degrees, shapes) =>
  `<g transform="rotate(${degrees} 60 60)">${shapes.join('')}</g>`;

/** `shapes` fill the square from 0 to 120, which a thumbnail shows. A banner adds 60 on each side. */
export const createCover = (tone, shapes) => ({
  tone,
  xml: `<svg viewBox="-60 0 240 120" preserveAspectRatio="xMidYMid slice">
    <g opacity="0.35">
      ${drawCircle(60, 60, 53, DISC_COLORS[tone])}
      ${drawCircle(-52, 118, 36, DISC_COLORS[tone])}
      ${drawCircle(174, 2, 30, DISC_COLORS[tone])}
    </g>
    ${drawCircle(-34, 30, 4, AMBER)}${drawCircle(-10, 84, 2.5, PINK)}${drawCircle(156, 92, 5, MINT)}
    ${drawLine('M-14 48v8m-4-4h8M136 50v10m-5-5h10', LAVENDER, 2.5)}
    ${shapes.join('')}</svg>`,
});
