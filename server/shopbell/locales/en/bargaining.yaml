forwarded: "I can't change prices myself, so I've asked a person on our team to reply here."
phrases:
  # With an amount below the product's price.
  counteroffer: >-
    you do, u do, you take, u take, accept, offer, give you, i'll pay, i can pay, i can do, what
    about, how about, make it, cash, deal, it for
