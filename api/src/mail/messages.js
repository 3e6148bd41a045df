import { BRAND, markOnDark } from '@tallyshed/domain/brand';
import { ROLES } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { html } from 'ghtml';
import sharp from 'sharp';
import { Refusal } from '../http/errors.js';
import { readLogo } from '../station/logo.js';
import { readStation } from '../station/profile.js';

// Mail programs show no SVG.
const MARK = await sharp(
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 48 48">${markOnDark}</svg>`,
  ),
)
  .png()
  .toBuffer();

const footerOf = (station) =>
  dotted(station.groupName, station.name, station.address, station.phone, station.email);

// prettier-ignore
const pageOf = (station, { title, lead, code, link, close }, hasLogo) => html`<!doctype html>
<html lang="en"><body style="margin:0;padding:16px;background:${BRAND.ground};color:${BRAND.ink};font:16px/1.5 'IBM Plex Sans',Arial,sans-serif">
<div style="max-width:480px;margin:auto;background:#fff;border:1px solid ${BRAND.rule};border-radius:8px;overflow:hidden">
  <div style="padding:16px 24px;background:${BRAND.ink};color:#fff;font-weight:700;letter-spacing:3px">
    <img src="cid:mark" width="36" height="36" alt="" style="vertical-align:middle;margin-right:8px">TALLYSHED
  </div>
  <div style="padding:24px">
    !${hasLogo ? '<img src="cid:logo" height="40" alt="" style="margin-bottom:16px">' : ''}
    <h1 style="margin:0;font-size:22px">${title}</h1>
    <p>${lead}</p>
    !${code ? html`<p style="font:700 30px 'JetBrains Mono',monospace;letter-spacing:4px">${code}</p>` : ''}
    !${link ? html`<p><a href="${link}" style="display:inline-block;padding:14px 24px;border-radius:8px;background:${BRAND.ink};color:#fff;font-weight:700;text-decoration:none">Open Tallyshed</a></p>` : ''}
    <p style="color:${BRAND.muted}">${close}</p>
    <p style="margin:0;color:${BRAND.muted};font-size:13px">${footerOf(station)}</p>
  </div>
</div>
</body></html>`;

async function send(call, to, write) {
  const station = await readStation(call.db);
  const logo = await readLogo(call, station);
  const mail = write(station.name ?? 'your station');
  const pictures = Object.entries({ mark: MARK, ...(logo && { logo }) });
  try {
    return await call.mailer.send({
      to,
      subject: mail.title,
      text: [mail.lead, mail.code, mail.link, mail.close, footerOf(station)].filter(Boolean).join('\n\n'),
      html: pageOf(station, mail, Boolean(logo)),
      attachments: pictures.map(([cid, content]) => ({ cid, content, filename: `${cid}.png` })),
    });
  } catch (error) {
    throw new Refusal(503, 'MAIL_AWAY', `The mail server did not take the message: ${error.message}`);
  }
}

export const mailSignInCode = (call, to, { code, minutes }) =>
  send(call, to, (station) => ({
    title: 'Your Tallyshed sign-in code',
    lead: `Enter this code to sign in at ${station}.`,
    code,
    close: `It works once, for ${minutes} minutes. If you did not ask for it, you can ignore this mail.`,
  }));

export const mailInvitation = (call, invited) =>
  send(call, invited.email, (station) => ({
    title: 'You are invited to Tallyshed',
    lead: `Hello ${invited.name}. ${call.user.name} has given you an account at ${station}, with the role ${ROLES[invited.role]}.`,
    link: call.settings.publicUrl,
    close: `Choose "Continue with company account" and enter ${invited.email}. There is no password: we mail you a code.`,
  }));

export const mailTest = (call) =>
  send(call, call.user.email, (station) => ({
    title: 'Tallyshed test mail',
    lead: `Mail from ${station} is getting through.`,
    close: 'Sign-in codes and invitations go out the same way.',
  }));
