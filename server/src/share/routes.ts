import {languageSchema} from '../profiles/schemas.js';
import {bindRoute} from '../http/route.js';
import {getSharePageRoute} from './schemas.js';
import {renderSharePage} from './service.js';

export const shareRoutes = [
  bindRoute(
    getSharePageRoute,
    async (dependencies, {params, request, response}) => {
      const language = languageSchema
        .catch('en')
        .parse(request.acceptsLanguages(languageSchema.options));
      const {status, html} = await renderSharePage(
        dependencies,
        params.id,
        language,
      );
      const {origin} = new URL(dependencies.settings.publicUrl);
      response
        .status(status)
        .type('html')
        .set({
          'Cache-Control': 'no-store',
          'Content-Language': language,
          'Content-Security-Policy': `default-src 'none'; img-src ${origin}; style-src 'unsafe-inline'; frame-ancestors 'none'`,
        })
        .send(html);
    },
  ),
];
