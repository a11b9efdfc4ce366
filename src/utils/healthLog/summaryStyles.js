import { lightTheme } from '../../constants/theme';
import { html } from '../html';

const { colors } = lightTheme;

export const SUMMARY_STYLES = html`<style>
  @page {
    margin: 40pt;
  }
  body {
    color: ${colors.text};
    font:
      13px/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    margin: 0 auto;
    max-width: 720px;
    overflow-wrap: break-word;
  }
  header {
    border-bottom: 3px solid ${colors.accent};
    padding-bottom: 8px;
  }
  h1 {
    font-size: 24px;
    margin: 0;
  }
  h2 {
    break-after: avoid;
    color: ${colors.accent};
    font-size: 16px;
    margin: 20px 0 4px;
  }
  p {
    margin: 2px 0;
  }
  table {
    border-collapse: collapse;
    table-layout: fixed;
    width: 100%;
  }
  th,
  td {
    border-bottom: 1px solid ${colors.divider};
    padding: 4px 8px 4px 0;
    text-align: left;
    vertical-align: top;
  }
  th,
  footer,
  .legend {
    color: ${colors.secondaryText};
    font-size: 11px;
  }
  tr,
  figure {
    break-inside: avoid;
  }
  figure {
    margin: 8px 0 0;
  }
  footer {
    margin-top: 20px;
  }
  text {
    fill: ${colors.secondaryText};
    font-size: 11px;
  }
  circle {
    fill: ${colors.accent};
  }
  polyline {
    fill: none;
    stroke: ${colors.accent};
    stroke-linejoin: round;
    stroke-width: 2;
  }
  .grid {
    stroke: ${colors.divider};
  }
  .threshold {
    stroke: ${colors.warning};
    stroke-dasharray: 5 4;
  }
  .legend span {
    display: inline-block;
    margin-right: 16px;
  }
</style>`;
