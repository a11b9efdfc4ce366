import { AMBER, BLUE, INK, LAVENDER, MINT, PINK, ROSE, SKY, VIOLET, WHITE } from './palette';
import { drawLine } from './primitives';

const drawFace = (x, y) =>
  drawLine(`M${x - 13} ${y}q4 4 8 0m10 0q4 4 8 0M${x - 4} ${y + 9}q4 3 8 0`, INK, 2.2);

// The backdrop is currentColor, which Illustration sets to the container color of `tone`.
const createIllustration = (tone, shapes) => ({
  tone,
  xml: `<svg viewBox="0 0 160 120">
    <path d="M22 66C16 32 46 6 84 6s62 24 58 58-30 50-64 50S27 96 22 66z" fill="currentColor"/>
    <circle cx="16" cy="32" r="4" fill="${AMBER}"/><circle cx="148" cy="94" r="5" fill="${MINT}"/>
    ${drawLine('M142 14v10m-5-5h10', LAVENDER, 2.5)}${shapes}</svg>`,
});

export const STATE_ILLUSTRATIONS = {
  offline: createIllustration(
    'primary',
    `<path d="M108 22a17 17 0 1 0 18 23 14 14 0 0 1-18-23z" fill="${AMBER}"/>
    <path d="M54 92a18 18 0 0 1-2-36 26 26 0 0 1 50-2 19 19 0 0 1 4 38z" fill="${SKY}"/>
    ${drawFace(79, 68)}`,
  ),
  error: createIllustration(
    'warning',
    `<rect x="42" y="66" width="32" height="32" rx="7" fill="${BLUE}"/>
    <circle cx="58" cy="82" r="7" fill="${WHITE}"/>
    <rect x="84" y="66" width="32" height="32" rx="7" fill="${LAVENDER}"/>
    <path d="M100 74l8 14H92z" fill="${WHITE}"/>
    <g transform="rotate(20 76 44)"><rect x="60" y="28" width="32" height="32" rx="7" fill="${PINK}"/>
    ${drawLine('M76 36v9m0 7v.1', WHITE, 4.5)}</g>`,
  ),
  search: createIllustration(
    'tertiary',
    `${drawLine('M96 76l20 20', VIOLET, 11)}<circle cx="74" cy="54" r="32" fill="${LAVENDER}"/>
    <circle cx="74" cy="54" r="23" fill="${WHITE}"/>${drawFace(74, 50)}`,
  ),
  lock: createIllustration(
    'primary',
    `${drawLine('M63 54V42a17 17 0 0 1 34 0v12', BLUE, 8)}
    <rect x="49" y="50" width="62" height="48" rx="13" fill="${AMBER}"/>${drawFace(80, 69)}`,
  ),
  baby: createIllustration(
    'accent',
    `${drawLine('M80 42V30', MINT, 3.5)}
    <path d="M80 31c0-11 7-16 19-16 0 11-7 17-19 16zm0 2c0-8-6-13-15-12 0 8 6 13 15 12z" fill="${MINT}"/>
    <circle cx="48" cy="72" r="7" fill="${PINK}"/><circle cx="112" cy="72" r="7" fill="${PINK}"/>
    <ellipse cx="80" cy="71" rx="32" ry="30" fill="${AMBER}"/>
    <circle cx="61" cy="79" r="5" fill="${PINK}"/><circle cx="99" cy="79" r="5" fill="${PINK}"/>
    ${drawFace(80, 70)}`,
  ),
  medicine: createIllustration(
    'accent',
    `<rect x="54" y="22" width="30" height="14" rx="4" fill="${ROSE}"/>
    <rect x="45" y="35" width="48" height="64" rx="12" fill="${PINK}"/>
    <rect x="51" y="52" width="36" height="32" rx="6" fill="${WHITE}"/>${drawFace(69, 63)}
    ${drawLine('M110 34v14m-6-14h12m-6 54v9', VIOLET, 4)}
    <rect x="103" y="46" width="14" height="44" rx="4" fill="${SKY}"/>
    ${drawLine('M105 58h5m-5 9h5m-5 9h5', BLUE, 2)}`,
  ),
  bookmark: createIllustration(
    'success',
    `<path d="M54 32a10 10 0 0 1 10-10h32a10 10 0 0 1 10 10v68L80 83l-26 17z" fill="${MINT}"/>
    ${drawFace(80, 48)}`,
  ),
  bag: createIllustration(
    'tertiary',
    `<path d="M51 44h58l5 45a9 9 0 0 1-9 10H55a9 9 0 0 1-9-10z" fill="${LAVENDER}"/>
    ${drawLine('M66 52V37a14 14 0 0 1 28 0v15', VIOLET, 5)}${drawFace(80, 70)}`,
  ),
  location: createIllustration(
    'success',
    `<ellipse cx="80" cy="98" rx="26" ry="6" fill="${MINT}"/>
    <path d="M80 98C62 78 52 64 52 48a28 28 0 0 1 56 0c0 16-10 30-28 50z" fill="${PINK}"/>
    <circle cx="80" cy="48" r="20" fill="${WHITE}"/>${drawFace(80, 44)}`,
  ),
  tag: createIllustration(
    'success',
    `<g transform="rotate(-18 80 60)">
    <path d="M36 60l22-25h54a9 9 0 0 1 9 9v32a9 9 0 0 1-9 9H58z" fill="${MINT}"/>
    <circle cx="56" cy="60" r="5" fill="${WHITE}"/>${drawFace(91, 55)}</g>`,
  ),
  thermometer: createIllustration(
    'tertiary',
    `<g transform="rotate(35 80 60)">${drawLine('M80 80v22', LAVENDER, 8)}
    <rect x="65" y="14" width="30" height="72" rx="15" fill="${SKY}"/>
    <rect x="71" y="40" width="18" height="28" rx="4" fill="${WHITE}"/>
    <circle cx="80" cy="28" r="5" fill="${BLUE}"/></g>`,
  ),
  success: createIllustration(
    'success',
    `<circle cx="80" cy="60" r="34" fill="${MINT}"/>${drawLine('M64 61l11 11 22-24', WHITE, 8)}`,
  ),
};
