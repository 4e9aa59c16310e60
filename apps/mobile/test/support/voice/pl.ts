/** What the app never says in Polish, with a sentence that each pattern must catch. */

export const pl = {
  blame: {
    pattern:
      /porażk|niepowodzeni|nawrót|nawrot|wpadk|oszuk|porzuc|nieosiągnięt|limit|\bseri[aię]|\brzu[cć]|powin(ien|na)|wstyd|twoja wina|za dużo|zbyt wiele|podda[łj]/i,
    example: 'Cel nieosiągnięty',
  },
  permission: {
    pattern:
      /dozwolon|wolno ci|zasłu[gż]|nagrod|należy ci się|(następny|kolejny) papieros|(czas|pora) (na papierosa|zapalić)|(możesz|można) (już |teraz )?(za)?palić|został[oy]? \S+ papieros/i,
    example: 'Możesz już zapalić',
  },
  promise: {
    pattern:
      /zdrow|płuc|\brak(a|iem)?\b|nowotw|\bserc|wylecz|żyć dłużej|pożyjesz|\b(prze)?minie|przejdzie|ustąpi|(głód|ochota|chęć) mija/i,
    example: 'Ochota zaraz minie',
  },
};
