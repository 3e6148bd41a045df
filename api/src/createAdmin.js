import { invitation } from '@tallyshed/domain/schemas/station';
import { connect } from './db/connect.js';
import { migrate } from './db/migrate.js';
import { environment, readSettings, runCommand, SettingsError, using } from './settings.js';
import { appointAdmin } from './users/appointAdmin.js';

await runCommand(async () => {
  const [email, ...name] = process.argv.slice(2);
  const { data: admin, error } = invitation.safeParse({ email, name: name.join(' '), role: 'admin' });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0].toUpperCase()}: ${message}`);
    throw new SettingsError(['Usage: npm run create-admin -- EMAIL NAME', ...problems].join('\n'));
  }

  const db = connect(readSettings(environment(), ['DATABASE_URL']).databaseUrl);
  await using('DATABASE_URL', migrate(db));
  await appointAdmin(db, admin, new Date().toISOString());
  await db.destroy();
  console.log(`${admin.name} is an active admin, and can sign in as ${admin.email}.`);
});
