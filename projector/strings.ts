import type { Language } from '../src/i18n/languages';

const en = {
  title: 'Enter the projector ID',
  hint: 'The leader sees it in the live session.',
  inputLabel: 'Projector ID',
  connecting: 'Connecting…',
  notFound: 'No live session has this ID. Check it with the leader.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  unreachable: 'Can’t reach the server. Still trying…',
};

export type StringKey = keyof typeof en;

export const STRINGS: Record<Language, Record<StringKey, string>> = {
  en,
  sk: {
    title: 'Zadajte ID projektora',
    hint: 'Vedúci ho vidí počas hrania naživo.',
    inputLabel: 'ID projektora',
    connecting: 'Pripája sa…',
    notFound: 'S týmto ID sa práve nehrá. Overte si ho u vedúceho.',
    rateLimited: 'Príliš veľa pokusov. Počkajte pár minút a skúste to znova.',
    unreachable: 'Server je nedostupný. Skúšame to ďalej…',
  },
  cs: {
    title: 'Zadejte ID projektoru',
    hint: 'Vedoucí ho vidí během hraní naživo.',
    inputLabel: 'ID projektoru',
    connecting: 'Připojuje se…',
    notFound: 'S tímto ID se právě nehraje. Ověřte si ho u vedoucího.',
    rateLimited: 'Příliš mnoho pokusů. Počkejte pár minut a zkuste to znovu.',
    unreachable: 'Server je nedostupný. Zkoušíme to dál…',
  },
};
