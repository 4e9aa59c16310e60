/** What the app never says in Brazilian Portuguese, with a sentence that each pattern must catch. */

export const pt = {
  blame: {
    pattern:
      /fracass|falh(ou|a)|reca[ií]d|trapa[cç]|abandon|não (cumpriu|atingiu)|acima do (seu )?limite|sequência|parar de fumar|deslize|deveria|vergonha|culpa|cigarros demais|desist|cedeu/i,
    example: 'Você não cumpriu sua meta',
  },
  permission: {
    pattern:
      /permitid|liberad|ganhou|merec|recompensa|prêmio|próximo cigarro|hora de fumar|pode (já )?fumar|cigarros? (restantes?|disponíve)/i,
    example: 'Você já pode fumar',
  },
  promise: {
    pattern:
      /saúde|pulm[ãõo]|câncer|coração|\bcura|viver mais|vai (passar|sumir)|passará|(vontade|fissura)s? (passa|some)/i,
    example: 'A vontade vai passar',
  },
};
