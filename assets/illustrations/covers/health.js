import { AMBER, BLUE, HONEY, INK, MINT, PINK, ROSE, SKY, SLATE, VIOLET, WHITE } from '../palette';
import { drawCircle, drawLine, drawRectangle, drawShape } from '../primitives';
import { createCover, drawSmile, rotateShapes } from './shapes';

export const HEALTH_COVERS = {
  bandage: createCover('primary', [
    drawShape('M60 18l34 12v28c0 22-14 36-34 45-20-9-34-23-34-45V30z', BLUE),
    rotateShapes(-40, [
      drawRectangle([30, 48, 60, 22], 11, AMBER),
      drawRectangle([49, 48, 22, 22], 0, WHITE),
      drawLine('M39 56v.1M43 62v.1M77 56v.1M81 62v.1', HONEY, 3),
      drawCircle(60, 59, 4, ROSE),
    ]),
  ]),
  checklist: createCover('success', [
    drawRectangle([30, 24, 60, 76], 8, BLUE),
    drawRectangle([36, 32, 48, 62], 4, WHITE),
    drawRectangle([47, 19, 26, 15], 5, HONEY),
    drawLine('M42 47l4 4 7-8M42 64l4 4 7-8', VIOLET, 3.5),
    drawCircle(47, 81, 4, PINK),
    drawLine('M60 48h17M60 65h17M60 81h17', SLATE, 3.5),
  ]),
  dropper: createCover('tertiary', [
    drawRectangle([36, 42, 20, 12], 3, VIOLET),
    drawRectangle([26, 51, 40, 46], 10, HONEY),
    drawRectangle([26, 64, 40, 22], 0, WHITE),
    drawSmile(46, 72),
    drawShape('M79 44h10v26l-5 8-5-8z', WHITE),
    drawRectangle([77, 20, 14, 24], 7, ROSE),
    drawRectangle([73, 40, 22, 7], 3, VIOLET),
    drawShape('M84 83c3 4 5 6 5 9a5 5 0 0 1-10 0c0-3 2-5 5-9z', BLUE),
  ]),
  ear: createCover('tertiary', [
    drawShape('M28 48a25 25 0 0 1 50 0c0 18-13 22-16 35-4 17-28 16-28-2z', AMBER),
    drawLine('M40 49a13 13 0 0 1 26 0c0 6-3 9-6 12M42 58c10 0 11 14 2 17', HONEY, 4.5),
    drawLine('M87 44q6 12 0 24M96 38q10 18 0 36', VIOLET, 3.5),
  ]),
  humidifier: createCover('primary', [
    drawLine('M60 40c-7-8 7-12 0-21M44 42c-7-6 3-10-4-17M76 42c7-6-3-10 4-17', BLUE, 3.5),
    drawRectangle([52, 46, 16, 10], 3, VIOLET),
    drawShape('M30 84c0-20 12-32 30-32s30 12 30 32z', WHITE),
    drawRectangle([27, 82, 66, 15], 7, VIOLET),
    drawCircle(60, 89.5, 3.5, AMBER),
    drawSmile(60, 67),
  ]),
  lotion: createCover('success', [
    drawLine('M46 42V26h17v5', VIOLET, 6),
    drawRectangle([26, 40, 40, 56], 11, WHITE),
    drawSmile(46, 62),
    drawRectangle([60, 74, 38, 22], 7, PINK),
    drawRectangle([58, 66, 42, 11], 4, ROSE),
  ]),
  lungs: createCover('primary', [
    drawShape(
      'M52 44c0-14-14-10-22 4-7 12-10 28-8 38 2 12 30 4 30-10zM68 44c0-14 14-10 22 4 7 12 10 28 8 38-2 12-30 4-30-10z',
      PINK,
    ),
    drawLine('M60 24v28L42 66M60 52l18 14', ROSE, 6),
    drawLine('M42 66l-9 1M42 66l-3 12M78 66l9 1M78 66l3 12', ROSE, 3.5),
  ]),
  syringe: createCover('accent', [
    drawRectangle([24, 42, 40, 54], 10, VIOLET),
    drawRectangle([31, 29, 26, 15], 4, WHITE),
    drawRectangle([24, 57, 40, 26], 0, WHITE),
    drawLine('M44 64v12M38 70h12', ROSE, 4),
    drawLine('M84 24v18M77 24h14M84 84v11', BLUE, 5),
    drawRectangle([75, 40, 18, 47], 5, WHITE),
    drawRectangle([78, 62, 12, 22], 3, ROSE),
    drawLine('M72 40h24', BLUE, 4),
    drawLine('M79 49h6M79 56h6', SLATE, 2),
  ]),
  thermometer: createCover('warning', [
    rotateShapes(40, [
      drawLine('M60 84v20', SLATE, 7),
      drawShape('M46 28a14 14 0 0 1 28 0v34L65 90H55l-9-28z', BLUE),
      drawRectangle([52, 36, 16, 28], 4, WHITE),
      drawLine('M57 43h6M57 50h6M57 57h6', INK, 2.5),
      drawCircle(60, 26, 4, AMBER),
    ]),
  ]),
  tissues: createCover('success', [
    drawShape('M44 62l-8-30c12 2 16-10 26-8s10 10 22 10l-8 28z', WHITE),
    drawLine('M56 54l-2-14', SLATE, 2),
    drawRectangle([24, 58, 72, 38], 8, SKY),
    drawRectangle([22, 56, 76, 9], 4, BLUE),
    drawSmile(60, 77),
  ]),
  vials: createCover('accent', [
    drawRectangle([34, 28, 20, 66], 10, WHITE),
    drawShape('M34 58h20v26a10 10 0 0 1-20 0z', ROSE),
    drawRectangle([31, 24, 26, 11], 4, VIOLET),
    drawRectangle([66, 28, 20, 66], 10, WHITE),
    drawShape('M66 66h20v18a10 10 0 0 1-20 0z', HONEY),
    drawRectangle([63, 24, 26, 11], 4, MINT),
    drawLine('M24 48h72M27 48v48h66V48', BLUE, 4.5),
  ]),
};
