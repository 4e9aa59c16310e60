/** What the app never says in French, with a sentence that each pattern must catch. */

export const fr = {
  blame: {
    pattern:
      /échec|échou|rechut|trich|abandon|objectif (manqué|raté)|(manqué|raté) (votre |l['’])objectif|dépassé (votre |la )limite|série|arrêter de fumer|dérap|devriez|honte|coupable|culpabil|faute|trop de cigarettes|craqué|cédé(?!\p{L})/iu,
    example: 'Vous avez manqué votre objectif',
  },
  permission: {
    pattern:
      /autorisé|droit (de fumer|à une)|gagné une|mérit|récompense|prochaine cigarette|(heure|temps) de fumer|(pouvez|peux) (maintenant )?fumer|cigarettes? (restantes?|disponibles?)/i,
    example: 'Vous pouvez fumer maintenant',
  },
  promise: {
    pattern:
      /santé|poumon|cancer|c(œ|oe)ur|guéri|vivre plus longtemps|va (passer|disparaître)|passera|disparaîtra|envies? (passe|s['’]estompe)/i,
    example: 'L’envie va passer',
  },
};
