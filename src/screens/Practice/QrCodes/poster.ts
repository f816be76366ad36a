import QRCode from 'qrcode';

import type { ClinicView, DoctorView } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatPhone } from '../../../shared/utils/phone';
import { escapeHtml } from '../../../shared/utils/text';
import { colors } from '../../../styles/theme';

const STEPS = ['scan', 'choose', 'arrive'] as const;
const LONG_TITLE_LENGTH = 32;

// The page is 1 mm short of A4, so that rounding never starts a second sheet.
// Long text makes the code shrink.
const STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    width: 210mm; height: 296mm; display: flex; flex-direction: column; overflow: hidden;
    font-family: system-ui, sans-serif; color: ${colors.text}; text-align: center;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact;
  }
  header {
    padding: 16mm 16mm 13mm; background: ${colors.primary}; color: ${colors.textOnPrimary};
    border-bottom: 2.5mm solid ${colors.accent};
  }
  h1 { font-size: 34pt; line-height: 1.2; }
  h1.long { font-size: 22pt; }
  main {
    flex: 1; min-height: 0; padding: 4mm 16mm; display: flex; flex-direction: column;
    align-items: center; justify-content: space-evenly; gap: 4mm;
  }
  h2 { font-size: 26pt; color: ${colors.primaryDark}; }
  .doctor { margin-top: 2mm; font-size: 20pt; font-weight: 600; }
  .doctor.long { font-size: 14pt; }
  .specialty { font-size: 13pt; color: ${colors.textSecondary}; }
  .code { height: 114mm; min-height: 0; width: 100%; }
  .code svg {
    display: block; height: 100%; aspect-ratio: 1; margin: 0 auto;
    padding: 2mm; border: 1.2mm solid ${colors.primary}; border-radius: 8mm;
  }
  ol { padding: 0; display: flex; list-style: none; font-size: 13pt; line-height: 1.3; }
  li { flex: 1; padding: 0 5mm; }
  li b {
    display: block; width: 11mm; margin: 0 auto 2.5mm; border-radius: 50%; line-height: 11mm;
    background: ${colors.primaryTint}; color: ${colors.primaryDark};
  }
  footer { padding: 7mm 16mm 10mm; background: ${colors.background}; font-size: 12pt; line-height: 1.4; }
  footer small { display: block; margin-top: 2mm; font-size: 7.5pt; color: ${colors.textSecondary}; }
`;

export function buildBookingUrl(
  clinic: ClinicView,
  doctor?: DoctorView,
): string {
  return doctor
    ? `${clinic.bookingUrl}?doctor=${doctor.id}`
    : clinic.bookingUrl;
}

function getSizeClass(text: string): string {
  return text.length > LONG_TITLE_LENGTH ? 'long' : '';
}

function renderDoctor({ name, specialty }: DoctorView): string {
  return `
    <p class="doctor ${getSizeClass(name)}">${escapeHtml(t('practice.poster.withDoctor', { name }))}</p>
    <p class="specialty">${escapeHtml(specialty)}</p>`;
}

function renderContact({ address, city, pincode, phone }: ClinicView): string {
  const addressLines = [
    ...address.split(/,?\s*\n\s*/),
    [city, pincode].filter(Boolean).join(' '),
  ];
  const callText = phone
    ? t('practice.poster.call', { phone: formatPhone(phone) })
    : '';
  return `
    <p>${escapeHtml(addressLines.filter(Boolean).join(', '))}</p>
    <p><b>${escapeHtml(callText)}</b></p>`;
}

/** A one-page A4 document. The code is inline SVG, so it prints sharply at any size. */
export async function buildPosterHtml(
  clinic: ClinicView,
  doctor?: DoctorView,
): Promise<string> {
  const url = buildBookingUrl(clinic, doctor);
  const codeSvg = await QRCode.toString(url, { type: 'svg' });
  const steps = STEPS.map(
    (step, index) =>
      `<li><b>${index + 1}</b>${escapeHtml(t(`practice.poster.steps.${step}`))}</li>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(clinic.name)}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header><h1 class="${getSizeClass(clinic.name)}">${escapeHtml(clinic.name)}</h1></header>
  <main>
    <div>
      <h2>${escapeHtml(t('practice.poster.headline'))}</h2>
      ${doctor ? renderDoctor(doctor) : ''}
    </div>
    <div class="code">${codeSvg}</div>
    <ol>${steps.join('')}</ol>
  </main>
  <footer>${renderContact(clinic)}<small>${escapeHtml(url)}</small></footer>
</body>
</html>`;
}
