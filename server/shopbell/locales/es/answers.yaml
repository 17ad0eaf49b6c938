phrases:
  agreement: >-
    sí, sip, yes, ok, okay, okey, vale, dale, va, sale, claro, claro que sí, por supuesto, correcto,
    exacto, perfecto, genial, excelente, listo, bueno, bien, de acuerdo, adelante, confirm*, así es,
    hazlo, hágalo, de una, me parece bien, me sirve, me va bien, cómo no, no hay problema, simón,
    órale, ándale, sim, venga, hecho, estupendo
  refusal: >-
    no, nop, nunca, incorrecto, mal, todavía no, aún no, ahora no, mejor no, no está bien, no es
    correcto, no sé, espera, espere, un momento
  courtesy: >-
    por favor, porfa, porfavor, gracias, muchas, mil, está, es, todo, así, eso, muy, pues, entonces, y,
    ya, ah, lo, perdón, hola, señor, señora, señorita, amigo, amiga
  instruction: hazlo, hágalo, adelante
