import { lightTheme, printFontFamily } from '@/constants/theme';

import type { Html } from './html';

const { colors } = lightTheme;

// All text is dark, so a document stays readable where the print engine drops backgrounds.
// Nothing is positioned: a PDF's reading order puts positioned text after the rest of its page.
const css = `
@page {
  size: A4; margin: 14mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); color: ${colors.textTertiary}; font: 8pt ${printFontFamily}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text}; font: 10pt/1.45 ${printFontFamily}; font-variant-ligatures: none;
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h2, .label, th {
  color: ${colors.textTertiary}; font-size: 7.5pt; font-weight: 700; letter-spacing: 0.05em;
  text-transform: uppercase;
}
h2 { margin: 20pt 0 8pt; color: ${colors.accent}; font-size: 8.5pt; break-after: avoid; }
.muted { color: ${colors.textSecondary}; font-size: 9pt; }
.value { font-size: 11pt; font-weight: 600; }
.unbroken, header, tr, footer { break-inside: avoid; }

header { display: flex; gap: 14pt; align-items: center; padding-bottom: 14pt; border-bottom: 2pt solid ${colors.primary}; }
header img { max-width: 110pt; max-height: 52pt; }
.company { flex: 1; }
.company-name { font-size: 15pt; font-weight: 800; line-height: 1.25; }
.reference { flex: none; text-align: right; }
h1 { color: ${colors.accent}; font-size: 9pt; letter-spacing: 0.05em; text-transform: uppercase; }
.code { font-size: 22pt; font-weight: 800; line-height: 1.2; }

.badge { display: inline-block; padding: 2pt 9pt; border-radius: 10pt; font-size: 9pt; font-weight: 700; }
.success { color: ${colors.success}; background: ${colors.successTint}; }
.warning { color: ${colors.warning}; background: ${colors.warningTint}; }
.error { color: ${colors.error}; background: ${colors.errorTint}; }

.card { overflow: hidden; border: 1pt solid ${colors.border}; border-radius: 10pt; break-inside: avoid; }
.columns { display: flex; }
.columns > * { flex: 1; padding: 10pt 14pt; }
.columns + .columns { border-top: 1pt solid ${colors.border}; }
.columns > .schedule { flex: 0 0 33.3%; background: ${colors.accentTint}; }
.time { color: ${colors.accent}; font-size: 26pt; font-weight: 800; line-height: 1.15; }
.stop { margin-left: 4pt; padding-left: 14pt; border-left: 1pt solid transparent; }
.stop::before {
  content: ''; float: left; width: 6pt; height: 6pt; margin-left: -19pt;
  border: 1.5pt solid ${colors.primary}; border-radius: 50%; background: ${colors.surface};
}
.pickup { padding-bottom: 10pt; border-color: ${colors.expenseBar}; }
.dropoff::before { background: ${colors.primary}; }
.fields { display: flex; }
.fields > * { flex: 0 0 33.3%; padding: 10pt 6pt 10pt 14pt; }
.card > * + .fields { border-top: 1pt solid ${colors.border}; }

.voucher h2 { margin-top: 30pt; }
.voucher .columns > * { padding-top: 18pt; padding-bottom: 18pt; }
.voucher .fields > * { padding-top: 14pt; padding-bottom: 14pt; }
.voucher .time { font-size: 36pt; }
.voucher .value { font-size: 12pt; }
.voucher .stop .value { font-size: 14pt; }
.voucher .pickup { padding-bottom: 18pt; }
.client-name { font-size: 22pt; font-weight: 800; line-height: 1.2; }
.voucher footer { margin-top: 32pt; }

.totals { background: ${colors.background}; }
.totals > * { flex: 1 1 auto; }
.totals .value { font-size: 13pt; white-space: nowrap; }
table { width: 100%; margin-top: 6pt; border-collapse: collapse; }
th, td { width: 33.3%; padding: 4pt 14pt; border-bottom: 1pt solid ${colors.border}; text-align: left; }
th:last-child, td:last-child { text-align: right; white-space: nowrap; }
.payment-note { margin-top: 6pt; }
.clause { margin-bottom: 7pt; }
.numbered { padding-left: 24pt; }
.numbered b { display: inline-block; min-width: 24pt; margin-left: -24pt; }
.signatures { display: flex; gap: 32pt; padding-top: 44pt; }
.signatures > * { flex: 1; padding-top: 4pt; border-top: 1pt solid ${colors.textSecondary}; text-align: center; }

footer {
  margin-top: 18pt; padding-top: 8pt; border-top: 1pt solid ${colors.border};
  color: ${colors.textSecondary}; font-size: 8.5pt;
}
`;

export const stylesheet: Html = { markup: `<style>${css}</style>` };
