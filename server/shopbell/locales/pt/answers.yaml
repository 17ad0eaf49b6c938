phrases:
  agreement: >-
    sim, s, yes, ok, okay, claro, com certeza, certo, certinho, correto, exato, isso, isso mesmo,
    isso aí, perfeito, ótimo, beleza, blz, fechado, combinado, confirm*, pode, pode ser, pode
    fechar, pode mandar, pode fazer, pode marcar, pode seguir, tá bom, está bom, está bem, bora,
    show, sem problema*, ss, fechou, aham, uhum, manda ver, si
  refusal: >-
    não, n, nunca, errado, ainda não, agora não, melhor não, não está certo, não pode, não sei,
    espera, peraí, calma
  courtesy: >-
    por favor, pfv, pf, obrigad*, brigad*, obg, valeu, muito, está, tá, é, tudo, assim, então, ah,
    desculpa, oi, olá, senhor, senhora, moço, moça, amigo, amiga, pronto
  instruction: pode fazer, pode fechar, pode mandar, manda ver
