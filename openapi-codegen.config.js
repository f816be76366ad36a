/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/generated/endpoints.ts',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  // The patient app's server calls these, not the app.
  filterEndpoints: (_name, { path }) => !path.startsWith('/platform/'),
  // POSTs that are safe to repeat, and that screens read like GETs.
  endpointOverrides: [
    { pattern: 'previewBulkSlots', type: 'query' },
    { pattern: 'searchPatients', type: 'query' },
    { pattern: 'startEnrolment', type: 'query' },
  ],
};
