/** What the app never says, in each language, with a sentence that each pattern must catch. */

import { de } from './voice/de';
import { es } from './voice/es';
import { fr } from './voice/fr';
import { pl } from './voice/pl';
import { pt } from './voice/pt';

export const NEVER_SAID = {
  de,
  es,
  fr,
  pl,
  pt,
  en: {
    blame: {
      pattern:
        /fail|relaps|cheat|abandon|missed (your |the )?goal|over (your |the )?limit|streak|\bquit|slip|should|shame|guilt|too many|gave (in|up)/i,
      example: 'You missed your goal',
    },
    permission: {
      pattern:
        /allowed|allowance|earned|deserve|reward|next cigarette|time to smoke|(can|may) (now )?smoke|(cigarettes?) (left|remaining|due)/i,
      example: 'You can smoke now',
    },
    promise: {
      pattern:
        /health|lung|cancer|heart|\bcure|live longer|will (pass|fade|go away)|(urge|craving)s? (pass|fade)/i,
      example: 'The craving will pass',
    },
  },
};

export const SMOKING_WORDS = /smok|cigar|fum|rauch|zigar|papieros|palen|craving|\burge\b|nicotin|tobacco/i;
