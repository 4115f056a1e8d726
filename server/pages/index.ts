/** The web pages that the app stores link to. Links are relative, so any base path works. */
import path from 'node:path';

import express, { Router, urlencoded, type Request } from 'express';

import { deletionStep, FIRST_STEP } from './deleteAccount';
import { renderPage } from './render';
import { MAX_BODY_BYTES } from '../../contract/api';
import type { Operator } from '../../contract/auth';
import { POLICIES, policyOf, type PolicyName } from '../../contract/policies';
import type { Auth } from '../auth';
import type { RefusalFor } from '../http/errors';

const FONTS = path.join(__dirname, '../../assets/fonts');

interface PageOptions {
  auth: Auth;
  operator: Operator;
  clientOf(request: Request): string;
  refusalFor: RefusalFor;
}

export function createPages({
  auth,
  operator,
  clientOf,
  refusalFor,
}: PageOptions): Router {
  const pages = Router({ strict: true });

  for (const name of Object.keys(POLICIES) as PolicyName[]) {
    const page = renderPage('article', policyOf(name, operator));
    pages.get(`/${name}`, (_request, response) => {
      response.send(page);
    });
  }

  const deletionPage = (view: object): string =>
    renderPage('deleteAccount', { ...view, operator });
  pages
    .route('/delete-account')
    .get((_request, response) => {
      response.send(deletionPage(FIRST_STEP));
    })
    .post(urlencoded({ limit: MAX_BODY_BYTES }), async (request, response) => {
      const step = await deletionStep(request.body, clientOf(request), auth, refusalFor);
      response.status(step.status).send(deletionPage(step));
    });

  // After a closing slash, the relative links would lead nowhere.
  for (const name of [...Object.keys(POLICIES), 'delete-account']) {
    pages.get(`/${name}/`, (_request, response) => response.redirect(301, `../${name}`));
  }
  pages.use(
    '/fonts',
    express.static(FONTS, {
      setHeaders: (response) => response.set('Cache-Control', 'max-age=86400'),
    })
  );
  return pages;
}
