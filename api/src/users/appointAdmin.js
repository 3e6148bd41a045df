import { sql } from 'kysely';
import { changesBetween } from '../audit/record.js';
import { closeSessionsOf } from '../auth/sessions.js';
import { newId } from '../db/rows.js';
import { auditSetup, lockSetup } from '../station/setup.js';
import { USER_FIELDS } from './routes.js';

/** Adds an admin, or makes an existing account an active admin again. */
export const appointAdmin = (database, { email, name }, now) =>
  database.transaction().execute(async (db) => {
    await lockSetup(db);
    const before = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
    const appointed = { name, role: 'admin', chaFirmId: null, active: true };
    const admin = await db
      .insertInto('users')
      .values({ id: newId(), email, createdAt: now, ...appointed })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet({ ...appointed, version: sql`users.version + 1` }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (before && !before.active) await closeSessionsOf(db, admin);
    await auditSetup(
      { db, now },
      {
        entity: 'user',
        entityId: admin.id,
        action: 'APPOINTED',
        summary: `made ${name} an admin`,
        changes: changesBetween(before, admin, USER_FIELDS),
      },
    );
    return admin;
  });
