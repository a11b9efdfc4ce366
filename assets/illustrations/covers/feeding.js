import { AMBER, BLUE, HONEY, LAVENDER, MINT, PINK, ROSE, VIOLET, WHITE } from '../palette';
import { drawCircle, drawLine, drawRectangle, drawShape } from '../primitives';
import { createCover, drawSmile, rotateShapes } from './shapes';

export const FEEDING_COVERS = {
  bib: createCover('success', [
    drawShape(
      'M50 22C34 24 28 42 28 64c0 22 12 36 32 36s32-14 32-36c0-22-6-40-22-42 8 12 2 24-10 24S42 34 50 22z',
      LAVENDER,
    ),
    drawShape('M30 78h60c-4 14-14 22-30 22s-26-8-30-22z', VIOLET),
    drawSmile(60, 60),
  ]),
  bottle: createCover('primary', [
    rotateShapes(15, [
      drawShape('M48 38c0-9 7-9 7-15a5 5 0 0 1 10 0c0 6 7 6 7 15z', HONEY),
      drawRectangle([41, 42, 38, 60], 11, WHITE),
      drawShape('M41 66h38v25a11 11 0 0 1-11 11H52a11 11 0 0 1-11-11z', AMBER),
      drawRectangle([42, 35, 36, 12], 5, ROSE),
      drawLine('M48 58h9M48 74h9M48 88h9', ROSE, 2.5),
    ]),
  ]),
  bowl: createCover('accent', [
    drawLine('M70 54l20-28', VIOLET, 7),
    drawShape('M32 60c2-20 50-22 56 0z', HONEY),
    drawRectangle([45, 87, 30, 9], 4, VIOLET),
    drawShape('M22 58h76c0 20-16 33-38 33S22 78 22 58z', WHITE),
    drawRectangle([19, 55, 82, 7], 3.5, BLUE),
    drawSmile(60, 72),
  ]),
  cup: createCover('warning', [
    drawLine('M40 56h-6a10 10 0 0 0 0 24h8M80 56h6a10 10 0 0 1 0 24h-8', VIOLET, 6),
    drawShape('M37 48h46l-3 40a10 10 0 0 1-10 9H50a10 10 0 0 1-10-9z', BLUE),
    drawShape('M38 44c2-8 12-11 22-11l4-12h10l3 16 5 7z', LAVENDER),
    drawRectangle([34, 42, 52, 9], 4, VIOLET),
    drawShape('M60 60c5 7 9 11 9 16a9 9 0 0 1-18 0c0-5 4-9 9-16z', WHITE),
  ]),
  drop: createCover('accent', [
    drawShape('M58 20c14 20 28 33 28 50a28 28 0 0 1-56 0c0-17 14-30 28-50z', WHITE),
    drawSmile(58, 68),
    drawCircle(43, 76, 4, PINK),
    drawCircle(73, 76, 4, PINK),
    drawShape('M88 46c-8-5-11-9-11-13a6 6 0 0 1 11-3 6 6 0 0 1 11 3c0 4-3 8-11 13z', ROSE),
  ]),
  peanut: createCover('success', [
    drawRectangle([24, 38, 50, 58], 10, HONEY),
    drawRectangle([26, 27, 46, 14], 5, ROSE),
    drawRectangle([24, 54, 50, 28], 0, WHITE),
    drawSmile(49, 65),
    drawShape('M89 50a11 11 0 0 1 9 18q-3 4 0 8a12 12 0 1 1-18 0q3-4 0-8a11 11 0 0 1 9-18z', AMBER),
    drawLine('M86 59v3M92 63v3M85 82v3M93 85v3', HONEY, 2.5),
  ]),
  vegetables: createCover('success', [
    drawLine('M40 42l-8-14M42 40V22M45 42l8-14', MINT, 6),
    drawShape('M28 48c0-13 28-13 28 0 0 14-9 48-14 48S28 62 28 48z', HONEY),
    drawLine('M33 54h8M44 65h6M37 76h5', WHITE, 2.5),
    drawCircle(79, 74, 21, ROSE),
    drawLine('M79 57l-9-3M79 57l9-3M79 57v-9', MINT, 5),
    drawSmile(79, 73),
  ]),
};
