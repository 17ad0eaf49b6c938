forwarded: 'Yo no puedo cambiar los precios, así que le pedí a una persona del equipo que responda por aquí.'
phrases:
  # With an amount below the product's price.
  counteroffer: doy, ofrezco, acepta*, deja*, dejo, pago, efectivo, qué tal, que sean, llevo en
