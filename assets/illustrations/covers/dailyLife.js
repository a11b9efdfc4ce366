import {
  AMBER,
  BLUE,
  HONEY,
  INK,
  LAVENDER,
  MINT,
  ROSE,
  SKY,
  SLATE,
  VIOLET,
  WHITE,
} from '../palette';
import { drawCircle, drawLine, drawRectangle, drawShape } from '../primitives';
import { createCover, drawSmile, rotateShapes } from './shapes';

export const DAILY_LIFE_COVERS = {
  ball: createCover('success', [
    drawCircle(56, 62, 33, WHITE),
    drawShape('M56 29a33 33 0 0 0 0 66c-24-16-24-50 0-66z', BLUE),
    drawShape('M56 29a33 33 0 0 1 0 66c24-16 24-50 0-66z', ROSE),
    drawShape('M56 29c-9 18-9 48 0 66 9-18 9-48 0-66z', AMBER),
    drawCircle(90, 86, 12, VIOLET),
    drawLine('M84 84a7 7 0 0 1 6-5', WHITE, 2.5),
  ]),
  blocks: createCover('warning', [
    drawRectangle([26, 62, 32, 32], 7, BLUE),
    drawCircle(42, 78, 8, WHITE),
    drawRectangle([62, 62, 32, 32], 7, MINT),
    drawShape('M78 69l9 17H69z', WHITE),
    drawRectangle([44, 26, 32, 32], 7, ROSE),
    drawShape('M60 32l10 10-10 10-10-10z', WHITE),
  ]),
  book: createCover('tertiary', [
    drawRectangle([18, 38, 84, 52], 6, VIOLET),
    drawShape('M60 38c-10-8-24-8-36-6v50c12-2 26-2 36 5 10-7 24-7 36-5V32c-12-2-26-2-36 6z', WHITE),
    drawLine('M60 40v44M32 46q10-1 20 3M32 57q10-1 20 3M32 68q10-1 20 3', SLATE, 2.5),
    drawCircle(78, 52, 8, AMBER),
    drawLine('M68 71q10-4 20-3', SLATE, 2.5),
  ]),
  clock: createCover('primary', [
    drawLine('M42 88l-6 9M78 88l6 9', VIOLET, 6),
    drawCircle(36, 35, 12, HONEY),
    drawCircle(84, 35, 12, HONEY),
    drawCircle(60, 62, 34, BLUE),
    drawCircle(60, 62, 26, WHITE),
    drawLine('M60 44v18h13', INK, 4),
    drawCircle(60, 62, 4, ROSE),
  ]),
  diaper: createCover('success', [
    drawShape('M22 38h76v18c0 22-18 38-38 38S22 78 22 56z', WHITE),
    drawShape(
      'M23 62c14 2 22 12 23 29-12-5-21-16-23-29zM97 62c-14 2-22 12-23 29 12-5 21-16 23-29z',
      SKY,
    ),
    drawRectangle([20, 32, 80, 12], 5, BLUE),
    drawRectangle([22, 47, 17, 9], 4, AMBER),
    drawRectangle([81, 47, 17, 9], 4, AMBER),
    drawSmile(60, 61),
  ]),
  heart: createCover('accent', [
    drawShape('M60 96C34 78 22 64 22 48a20 20 0 0 1 38-8 20 20 0 0 1 38 8c0 16-12 30-38 48z', ROSE),
    drawLine('M34 59h13l6-12 11 25 7-13h15', WHITE, 4),
  ]),
  moon: createCover('tertiary', [
    drawShape('M58 22a36 36 0 1 0 36 46A30 30 0 0 1 58 22z', AMBER),
    drawLine('M32 58q5 5 10 0M42 72q5 4 10 1', INK, 2.2),
    drawShape('M82 28l3 8 8 3-8 3-3 8-3-8-8-3 8-3z', VIOLET),
    drawShape('M64 99a9 9 0 0 1 0-18 13 13 0 0 1 25-1 9.5 9.5 0 0 1 1 19z', WHITE),
  ]),
  mug: createCover('warning', [
    drawLine('M80 58h5a11 11 0 0 1 0 24h-7', VIOLET, 7),
    drawShape('M28 48h54v30a18 18 0 0 1-18 18H46a18 18 0 0 1-18-18z', LAVENDER),
    drawShape('M55 83c-9-6-13-10-13-15a7 7 0 0 1 13-3 7 7 0 0 1 13 3c0 5-4 9-13 15z', WHITE),
    drawLine('M45 39c-6-7 6-9 0-16M64 39c-6-7 6-9 0-16', HONEY, 3.5),
  ]),
  pacifier: createCover('primary', [
    rotateShapes(30, [
      drawLine('M60 74a13 13 0 1 0 .1 0', ROSE, 6),
      drawShape('M53 54c0-8-7-11-7-21a14 14 0 0 1 28 0c0 10-7 13-7 21z', HONEY),
      drawRectangle([48, 60, 24, 16], 7, VIOLET),
      drawRectangle([28, 52, 64, 14], 7, LAVENDER),
      drawLine('M53 32a7 7 0 0 1 6-6', WHITE, 2.5),
    ]),
  ]),
  potty: createCover('warning', [
    drawShape('M28 58V36a9 9 0 0 1 18 0c0 10 4 16 14 18z', VIOLET),
    drawShape('M30 58h62c0 12-3 18-2 24l4 12H28l4-12c1-6-2-12-2-24z', LAVENDER),
    drawRectangle([24, 51, 74, 12], 6, VIOLET),
    drawSmile(61, 75),
  ]),
  tooth: createCover('primary', [
    drawShape(
      'M48 34c12-8 30-4 30 14 0 12-5 18-6 30-2 20-13 20-16 4-2-10-12-10-14 0-3 16-14 16-16-4-1-12-6-18-6-30 0-18 16-22 28-14z',
      WHITE,
    ),
    drawSmile(49, 53),
    drawLine('M94 32v60', VIOLET, 7),
    drawLine('M83 34h7M83 40h7M83 46h7', ROSE, 4),
  ]),
};
