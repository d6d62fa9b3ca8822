import { createFormatters } from '@hanjip/domain/formatting';
import { extractInviteCode } from '@hanjip/domain/inviteCodes';
import { LANGUAGES } from '@hanjip/domain/languages';

import { i18n } from '../../src/config/i18n';

describe.each(LANGUAGES)('the invite message in %s, without its link', (language) => {
  test.each(['SUNSHADE', 'EAST-GATE'])('contains the code and not the name %s', (name) => {
    const code = createFormatters(language).isolateLeftToRight('K7M4-QX9P');

    const message = i18n.t('invites.shareMessage', {
      lng: language,
      name,
      code,
      date: '',
      link: '',
    });

    expect(extractInviteCode(message)).toBe('K7M4QX9P');
  });
});
