default: 'Bonjour[ {name}] ! Puis-je vous aider pour autre chose ? Répondez STOP pour ne plus recevoir de relances.'
opt_out_reply: "C'est noté[, {name}]. Vous ne recevrez plus de relances. Écrivez-nous quand vous voulez."
opt_out_phrases:
  - arrêt
  - arrête
  - arrêtez
  - stop svp
  - désabonner
  - me désabonner
  - ne m'écrivez plus
