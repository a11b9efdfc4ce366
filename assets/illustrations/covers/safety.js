import {
  AMBER,
  BLUE,
  HONEY,
  INK,
  LAVENDER,
  MINT,
  PINK,
  ROSE,
  SLATE,
  VIOLET,
  WHITE,
} from '../palette';
import { drawCircle, drawLine, drawRectangle, drawShape } from '../primitives';
import { createCover } from './shapes';

export const SAFETY_COVERS = {
  battery: createCover('warning', [
    drawCircle(50, 52, 29, SLATE),
    drawCircle(50, 52, 22, WHITE),
    drawLine('M50 42v20M40 52h20', SLATE, 5),
    drawLine('M70 70v-7a10 10 0 0 1 20 0v7', VIOLET, 5),
    drawRectangle([62, 68, 36, 29], 7, BLUE),
    drawCircle(80, 80, 4, WHITE),
    drawLine('M80 82v7', WHITE, 3),
  ]),
  car: createCover('primary', [
    drawShape(
      'M18 68c0-8 6-11 13-12l8-17c2-4 5-6 10-6h22c5 0 8 2 10 6l8 17c8 1 13 4 13 12v8a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6z',
      ROSE,
    ),
    drawShape('M46 41h11v15H39zM63 41h11l7 15H63z', WHITE),
    drawCircle(96, 66, 3.5, AMBER),
    drawCircle(38, 82, 11, VIOLET),
    drawCircle(82, 82, 11, VIOLET),
    drawCircle(38, 82, 4.5, WHITE),
    drawCircle(82, 82, 4.5, WHITE),
  ]),
  crib: createCover('tertiary', [
    drawShape('M62 16a12 12 0 1 0 12 16 10 10 0 0 1-12-16z', HONEY),
    drawRectangle([26, 72, 68, 12], 3, WHITE),
    drawLine('M38 52v32M49 52v32M60 52v32M71 52v32M82 52v32', LAVENDER, 3.5),
    drawLine('M26 44v52M94 44v52M26 52h68M26 85h68', VIOLET, 5),
    drawCircle(26, 41, 5, PINK),
    drawCircle(94, 41, 5, PINK),
  ]),
  duck: createCover('primary', [
    drawShape('M84 40l16 3c-2 7-9 9-17 8z', ROSE),
    drawShape('M22 54c12 8 24 6 36 2h22c16 14 8 36-14 36H50C30 92 20 74 22 54z', AMBER),
    drawCircle(70, 43, 18, AMBER),
    drawCircle(76, 39, 2.5, INK),
    drawLine('M42 69c4 10 18 10 23 1', HONEY, 4),
    drawLine('M24 92q9-7 18 0t18 0 18 0 18 0', BLUE, 6),
    drawCircle(34, 36, 6, WHITE),
  ]),
  grapes: createCover('success', [
    drawLine('M52 34q0-9-5-13', HONEY, 4),
    drawShape('M54 32c2-11 14-13 23-9-3 10-13 13-23 9z', MINT),
    drawCircle(32, 46, 11, VIOLET),
    drawCircle(52, 44, 11, LAVENDER),
    drawCircle(72, 46, 11, VIOLET),
    drawCircle(41, 63, 11, LAVENDER),
    drawCircle(62, 63, 11, VIOLET),
    drawCircle(50, 81, 11, VIOLET),
    drawShape('M80 72c-13 4-13 22 0 26zM86 68c13 4 13 22 0 26z', LAVENDER),
    drawLine('M80 73v24M86 69v24', WHITE, 3),
  ]),
  sun: createCover('primary', [
    drawLine(
      'M60 18v9M60 93v9M18 60h9M93 60h9M30 30l7 7M83 83l7 7M90 30l-7 7M37 83l-7 7',
      HONEY,
      5,
    ),
    drawCircle(60, 60, 26, AMBER),
    drawShape('M41 51h17v6a8.5 8.5 0 0 1-17 0zM62 51h17v6a8.5 8.5 0 0 1-17 0z', INK),
    drawLine('M56 53h8M54 72q6 5 12 0', INK, 2.2),
  ]),
};
