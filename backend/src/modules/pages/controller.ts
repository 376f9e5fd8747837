import formBodies from '@fastify/formbody';
import type { Language } from '@tuleruta/contract/language';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { handleSubmission, renderContactForm } from './deletion-form';
import { PAGES, renderPage } from './layout';

const HTML = 'text/html; charset=utf-8';
const submission = z.object({ contact: z.string(), code: z.string().optional() });

function getLanguage(request: FastifyRequest): Language {
  const { lang = request.headers['accept-language'] } = request.query as { lang?: unknown };
  return /^es\b/i.test(String(lang)) ? 'es' : 'en';
}

export async function registerPages(api: Api, context: Context): Promise<void> {
  const { SUPPORT_EMAIL } = context.settings;

  // In a scope of its own, so that the API itself never accepts a form.
  await api.app.register(async (app) => {
    await app.register(formBodies);

    for (const name of PAGES) {
      app.get(`/${name}/`, { schema: { hide: true } }, (request, reply) =>
        reply.redirect(`/${name}?lang=${getLanguage(request)}`),
      );
      app.get(`/${name}`, { schema: { hide: true } }, (request, reply) => {
        const language = getLanguage(request);
        const form = name === 'delete-account' ? renderContactForm(language) : '';
        reply.type(HTML).header('vary', 'accept-language');
        return renderPage(name, language, SUPPORT_EMAIL, form);
      });
    }

    app.post<{ Body: z.infer<typeof submission> }>(
      '/delete-account',
      { schema: { hide: true, body: submission } },
      async (request, reply) => {
        const language = getLanguage(request);
        const form = await handleSubmission(context, language, { ...request.body, ip: request.ip });
        reply.type(HTML).header('cache-control', 'no-store');
        return renderPage('delete-account', language, SUPPORT_EMAIL, form);
      },
    );
  });
}
