late: >-
  llegó tarde, retrasad*, con retraso, sigo esperando, no ha llegado, no llegó, nunca llegó, no he
  recibido, no me llega
damaged: llegó roto, llegó rota, está roto, está rota, dañad*, llegó aplastad*
wrong_item: pedido equivocado, producto equivocado, pedido incorrecto, no es lo que pedí
missing_item: faltaba, faltaban, me faltó, llegó incompleto, pedido incompleto
overcharged: cobraron dos veces, cobraron doble, cobraron de más, cobro duplicado
rudeness: groser*, maleducad*, mala atención, pésima atención, mal servicio
