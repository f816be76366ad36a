import { t } from '../../shared/i18n';
import { escapeHtml } from '../../shared/utils/text';

export function buildRecoveryCodesHtml(email: string, codes: string[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
  body { margin: 48px; font: 16px/1.5 sans-serif; }
  li { font: 20px/2 monospace; }
</style>
<h1>${escapeHtml(t('account.recoveryCodes.documentTitle'))}</h1>
<p><b>${escapeHtml(email)}</b></p>
<p>${escapeHtml(t('account.recoveryCodes.explanation'))}</p>
<ol>${codes.map(code => `<li>${escapeHtml(code)}</li>`).join('')}</ol>
</html>`;
}
