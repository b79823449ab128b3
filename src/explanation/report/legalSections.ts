import type { CalcResult, LegalLink } from '../calcResult';
import { html, type Html } from './html';
import type { ReportTranslator } from './reportContent';
import { renderSection } from './sections';

export function renderLegalBasis(links: LegalLink[], t: ReportTranslator): Html | false {
  const anchors = links.map(
    ({ label, url }, index) => html`${index > 0 && '; '}<a href="${url}">${label}</a>`,
  );
  return links.length > 0 && html`<p class="muted">${t('legalBasis')}: ${anchors}</p>`;
}

export function renderNextSteps({ nextSteps }: CalcResult, t: ReportTranslator): Html | false {
  const steps = nextSteps.map(
    ({ title, description, legalLinks }) =>
      html`<div class="step">
        <h3>${title}</h3>
        <p>${description}</p>
        ${renderLegalBasis(legalLinks, t)}
      </div>`,
  );
  return renderSection(t('nextSteps'), steps);
}

/** Each cited page once, with its address in full for a reader on paper. */
export function renderSources({ items, nextSteps }: CalcResult, t: ReportTranslator): Html | false {
  const labelsByUrl = new Map<string, Set<string>>();
  for (const { label, url } of [...items, ...nextSteps].flatMap(({ legalLinks }) => legalLinks)) {
    const pageUrl = url.replace(/#.*/, '');
    labelsByUrl.set(pageUrl, (labelsByUrl.get(pageUrl) ?? new Set<string>()).add(label));
  }
  const sources = [...labelsByUrl].map(
    ([url, labels]) =>
      html`<p class="source">${[...labels].join('; ')}<a href="${url}">${url}</a></p>`,
  );
  return renderSection(t('sources'), sources);
}

export function renderDisclaimer(t: ReportTranslator): Html {
  return html`<footer class="block muted">
    ${t('more:disclaimer.text')} ${t('more:independence.text')}
  </footer>`;
}
