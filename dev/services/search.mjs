import { startJsonService } from './jsonService.mjs';

const SAMPLE_SITES = [
  { host: 'guides.example', label: 'Sample guide' },
  { host: 'tips.example', label: 'Sample checklist' },
  { host: 'forum.example', label: 'Sample discussion' },
];

function searchSampleSites(request) {
  const { searchParams } = new URL(request.url);
  const query = searchParams.get('q');
  if (!query) {
    return { status: 400, body: { error: 'No query' } };
  }
  const results = SAMPLE_SITES.map(({ host, label }) => ({
    url: `https://${host}/${encodeURIComponent(query)}`,
    title: `${label}: ${query}`,
    content: `A sample search result about “${query}”.`,
  }));
  return { body: { query, results, unresponsive_engines: [] } };
}

/** Starts a fake SearXNG-compatible service whose results link to .example hosts. */
export async function startSearchService() {
  const { baseUrl, stop } = await startJsonService({ 'GET /search': searchSampleSites });
  return { environment: { SEARCH_BASE_URL: baseUrl }, stop };
}
