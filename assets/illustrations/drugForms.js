import {
  AMBER,
  BLUE,
  HONEY,
  INK,
  LAVENDER,
  MINT,
  PINK,
  ROSE,
  SKY,
  SLATE,
  VIOLET,
  WHITE,
} from './palette';
import { drawCircle, drawLine, drawRectangle, drawShape } from './primitives';

const drawCross = (x, y, color) => drawLine(`M${x} ${y - 5}v10m-5-5h10`, color, 3.5);

const drawDrop = (x, y, color) => drawShape(`M${x} ${y}q-6 8-6 11a6 6 0 0 0 12 0q0-3-6-11z`, color);

const rotateShapes = (degrees, ...shapes) =>
  `<g transform="rotate(${degrees} 48 48)">${shapes.join('')}</g>`;

const drawDropBottle = (color, capColor) =>
  drawShape('M43 30l3-16h4l3 16z', SLATE) +
  drawRectangle([38, 28, 20, 11], 3, capColor) +
  drawRectangle([29, 38, 38, 44], 10, color);

const createIllustration = (...shapes) => `<svg viewBox="0 0 96 96">
  <ellipse cx="48" cy="83" rx="27" ry="3.5" fill="${INK}" opacity="0.1"/>${shapes.join('')}</svg>`;

export const DRUG_FORM_ILLUSTRATIONS = {
  liquid: createIllustration(
    drawRectangle([32, 22, 16, 12], 0, PINK),
    drawRectangle([28, 13, 24, 12], 3, ROSE),
    drawRectangle([20, 30, 40, 52], 10, PINK),
    drawRectangle([26, 45, 28, 25], 4, WHITE),
    drawCross(40, 57.5, ROSE),
    drawLine('M73 32v12m-4-12h8M73 74v6', BLUE, 3.5),
    drawRectangle([67.5, 42, 11, 34], 3, SKY),
    drawLine('M71 51h4m-4 8h4m-4 8h4', BLUE, 1.8),
  ),
  drops: createIllustration(
    drawRectangle([28, 32, 18, 12], 3, AMBER),
    drawRectangle([19, 41, 36, 41], 10, HONEY),
    drawRectangle([25, 52, 24, 21], 4, WHITE),
    drawCross(37, 62.5, HONEY),
    drawLine('M69 34v22', SKY, 7),
    drawRectangle([63, 12, 12, 22], 6, PINK),
    drawRectangle([60, 29, 18, 7], 3, ROSE),
    drawDrop(69, 63, HONEY),
  ),
  tablet: createIllustration(
    drawCircle(61, 36, 19, SKY),
    drawLine('M52 27l18 18', WHITE, 3.5),
    drawCircle(39, 58, 23, BLUE),
    drawLine('M25 64l28-12', WHITE, 3.5),
  ),
  chewable: createIllustration(
    drawCircle(65, 33, 16, PINK),
    drawCircle(42, 56, 25, LAVENDER),
    drawShape('M42 68c-20-12-10-27 0-18c10-9 20 6 0 18z', WHITE),
    drawCircle(75, 74, 4, AMBER),
  ),
  capsule: createIllustration(
    rotateShapes(
      45,
      drawRectangle([33, 11, 28, 70], 14, PINK),
      drawShape('M33 46h28v21a14 14 0 0 1-28 0z', BLUE),
      drawLine('M41 25v13', WHITE, 3.5),
    ),
  ),
  powder: createIllustration(
    drawRectangle([19, 17, 42, 65], 5, LAVENDER),
    drawRectangle([19, 17, 42, 11], 4, VIOLET),
    drawCircle(40, 50, 12, WHITE),
    drawCross(40, 50, VIOLET),
    drawShape('M46 82q12-20 19-20t19 20z', AMBER),
    drawLine('M70 53v.1m6 6v.1m1-13v.1', HONEY, 3.5),
  ),
  suppository: createIllustration(
    drawRectangle([16, 20, 64, 62], 8, LAVENDER),
    drawLine('M48 26v5m0 6v5m0 6v5m0 6v5m0 6v5', VIOLET, 2),
    drawShape('M26 71c-4-18-2-32 6-41c8 9 10 23 6 41z', WHITE),
    drawShape('M58 71c-4-18-2-32 6-41c8 9 10 23 6 41z', WHITE),
  ),
  enema: createIllustration(
    drawLine('M48 14v22', SLATE, 6),
    drawCircle(48, 61, 21, BLUE),
    drawRectangle([39, 34, 18, 10], 4, MINT),
    drawLine('M35 61q0-7 6-11', WHITE, 3.5),
  ),
  cream: createIllustration(
    rotateShapes(
      20,
      drawRectangle([38, 67, 20, 14], 3, BLUE),
      drawShape('M27 16h42l-9 53H36z', MINT),
      drawRectangle([26, 12, 44, 7], 2, BLUE),
      drawCircle(48, 41, 11, WHITE),
      drawCross(48, 41, MINT),
    ),
  ),
  ointment: createIllustration(
    drawRectangle([20, 38, 56, 44], 11, MINT),
    drawRectangle([17, 25, 62, 17], 5, BLUE),
    drawLine('M28 31v5m10-5v5m10-5v5m10-5v5m10-5v5', SKY, 2),
    drawRectangle([30, 51, 36, 21], 4, WHITE),
    drawCross(48, 61.5, MINT),
  ),
  gel: createIllustration(
    drawShape('M35 28l2-14h6l2 14z', SLATE),
    drawShape('M30 27h20l8 50H22z', BLUE),
    drawRectangle([21, 75, 38, 7], 2, SKY),
    drawDrop(40, 44, WHITE),
    drawDrop(71, 38, MINT),
    drawCircle(72, 67, 4, MINT),
  ),
  shampoo: createIllustration(
    drawLine('M42 28V16m-6 0h19', VIOLET, 5),
    drawRectangle([33, 25, 18, 10], 3, LAVENDER),
    drawRectangle([23, 33, 38, 49], 11, BLUE),
    drawDrop(42, 48, WHITE),
    drawCircle(72, 34, 7, SKY),
    drawCircle(75, 52, 4, LAVENDER),
    drawCircle(70, 18, 3, PINK),
  ),
  patch: createIllustration(
    drawShape('M30 19h36q11 0 11 11v29L58 78H30q-11 0-11-11V30q0-11 11-11z', AMBER),
    drawRectangle([32, 32, 30, 30], 7, WHITE),
    drawCross(47, 47, HONEY),
    drawShape('M77 59L58 78V69q0-10 10-10z', HONEY),
  ),
  eye_drops: createIllustration(
    drawDropBottle(BLUE, SKY),
    drawShape('M34 60q14-17 28 0q-14 17-28 0z', WHITE),
    drawCircle(48, 60, 4.5, INK),
    drawDrop(73, 17, SKY),
  ),
  ear_drops: createIllustration(
    drawDropBottle(VIOLET, LAVENDER),
    drawLine('M40 56a8 8 0 0 1 16 0c0 6-5 6-6 11s-7 5-8 1m4-11q2-4 4 0', WHITE, 3),
    drawDrop(73, 17, LAVENDER),
  ),
  nasal: createIllustration(
    drawShape('M42 45l2-18q4-5 8 0l2 18z', SKY),
    drawRectangle([33, 47, 30, 35], 8, BLUE),
    drawRectangle([29, 42, 38, 7], 3.5, LAVENDER),
    drawDrop(48, 56, WHITE),
    drawLine('M48 11v6m-12-4l4 5m20-5l-4 5', BLUE, 2.5),
  ),
  inhaled: createIllustration(
    drawRectangle([24, 14, 20, 20], 5, SLATE),
    drawRectangle([52, 61, 16, 19], 4, SKY),
    drawShape('M20 27h28v27q0 5 5 5h5v23H32q-12 0-12-12z', BLUE),
    drawCross(34, 48, WHITE),
    drawLine('M75 70h8m-9-9l6-4', LAVENDER, 3),
  ),
  injection: createIllustration(
    rotateShapes(
      45,
      drawLine('M48 72v18', SLATE, 2.5),
      drawLine('M48 9v16M40 9h16', VIOLET, 5),
      drawRectangle([44, 64, 8, 10], 2, VIOLET),
      drawRectangle([38, 24, 20, 44], 4, SKY),
      drawRectangle([38, 42, 20, 26], 4, LAVENDER),
      drawLine('M34 24h28', VIOLET, 5),
      drawLine('M42 35h6m-6 13h6m-6 12h6', WHITE, 2),
    ),
  ),
  unknown: createIllustration(
    drawRectangle([27, 26, 42, 56], 8, AMBER),
    drawRectangle([23, 16, 50, 14], 4, BLUE),
    drawRectangle([33, 42, 30, 26], 4, WHITE),
    drawCross(48, 55, BLUE),
  ),
};
