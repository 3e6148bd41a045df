const EVERYONE = ['operator', 'cha', 'accounts', 'admin'];

const ROLES_BY_ABILITY = {
  seeContainers: EVERYONE,
  seeWholeStation: ['operator', 'accounts', 'admin'],
  handleContainers: ['operator', 'admin'],
  fileCustoms: ['cha', 'admin'],
  upload: ['operator', 'cha', 'admin'],
  bill: ['accounts', 'admin'],
  administer: ['admin'],
};

export const can = (user, ability) => ROLES_BY_ABILITY[ability].includes(user.role);

/** The firm whose containers are all that this user sees, or undefined for station staff. */
export const firmScopeOf = (user) => (can(user, 'seeWholeStation') ? undefined : user.chaFirmId);
