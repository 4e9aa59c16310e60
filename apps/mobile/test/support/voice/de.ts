/** What the app never says in German, with a sentence that each pattern must catch. */

export const de = {
  blame: {
    pattern:
      /versagt|scheiter|rückf[aä]ll|schummel|verfehlt|verpasst|limit|\bserie|ausrutscher|sollte|schäm|schande|schuld|zu viele|aufgegeben|nachgegeben|rauchstopp|hör auf/i,
    example: 'Du hast dein Ziel verfehlt',
  },
  permission: {
    pattern:
      /erlaubt|verdient|belohn|gönn dir|nächsten? zigarette|zeit (zum|zu) rauchen|(darfst|kannst) (du )?(jetzt |wieder |eine )*rauchen|zigaretten? (übrig|fällig)/i,
    example: 'Du darfst jetzt rauchen',
  },
  promise: {
    pattern:
      /gesund|\blunge|krebs|\bherz|\bheil(t|en|ung)|länger leben|lebst länger|vergeh(t|en)|geht (gleich |bald )?vor(bei|über)|lässt (gleich |bald )?nach/i,
    example: 'Das Verlangen geht vorbei',
  },
};
