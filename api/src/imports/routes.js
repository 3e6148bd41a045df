import { IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { LIMITS } from '@tallyshed/domain/limits';
import { can } from '@tallyshed/domain/permissions';
import { oneOf } from '@tallyshed/domain/schemas/fields';
import { importChoices } from '@tallyshed/domain/schemas/imports';
import { MESSAGES } from '@tallyshed/domain/words';
import { readVisit } from '../containers/visits.js';
import { Refusal } from '../http/errors.js';
import { leftOutOf, templateOf } from './downloads.js';
import { previewOf, readList } from './preview.js';
import { readProgress } from './progress.js';
import * as replies from './replies.js';
import { importList } from './save.js';

const forKind = (handler) => (call) => {
  if (!can(call.user, IMPORT_KINDS[call.params.kind].may))
    throw new Refusal(403, 'FORBIDDEN', MESSAGES.notYourRole);
  return handler(call);
};

async function preview(call, options) {
  const { containerId } = call.body;
  const box = containerId && (await readVisit(call, containerId));
  return previewOf(call, await readList(call, options), box);
}

export function importRoutes(api) {
  const ofKind = { may: 'handleContainers', params: { kind: oneOf(IMPORT_KINDS) } };
  const withFile = { ...ofKind, fileBytes: LIMITS.importBytes, body: importChoices };

  api.get(
    '/imports/:kind/template.csv',
    { ...ofKind, summary: 'The headings of a list, to fill in', produces: 'text/csv' },
    forKind(({ params }) => templateOf(params.kind)),
  );
  api.post(
    '/imports/:kind/preview',
    { ...withFile, summary: 'Read and judge the list in `file`', savesNothing: true, reply: replies.preview },
    forKind(preview),
  );
  api.post(
    '/imports/:kind/left-out.csv',
    { ...withFile, summary: 'The rows that an import leaves out', savesNothing: true, produces: 'text/csv' },
    forKind(async (call) =>
      leftOutOf(call.params.kind, await preview(call, { withCells: true }), call.body.lines),
    ),
  );
  api.post(
    '/imports/:kind',
    { ...withFile, summary: 'Save the chosen rows, all or none', reply: replies.outcome, status: 201 },
    forKind(importList),
  );
  api.get(
    '/imports/progress/:id',
    {
      may: 'handleContainers',
      summary: 'How many rows a running import has written',
      reply: replies.progress,
    },
    readProgress,
  );
}
