/** What the app never says in Spanish, with a sentence that each pattern must catch. */

export const es = {
  blame: {
    pattern:
      /fracas|fallaste|reca[ií]d|trampa|abandon|incumpl|(sobre|superaste) (tu |el )?límite|racha|dejar de fumar|desliz|deberías|vergüenza|culpa|demasiados|te rendiste|cediste/i,
    example: 'Incumpliste tu meta',
  },
  permission: {
    pattern:
      /permitid|permiso para fumar|ganaste|has ganado|merec|recompensa|premio|(próximo|siguiente) cigarr|hora de fumar|puedes (ya )?fumar|cigarrillos? (restantes?|disponibles?)/i,
    example: 'Ya puedes fumar',
  },
  promise: {
    pattern:
      /salud|pulm[oó]n|cáncer|corazón|\bcura|vivir(ás)? más|pasará|desaparecerá|(ganas|antojos?) (se )?pasan?/i,
    example: 'Las ganas pasarán',
  },
};
