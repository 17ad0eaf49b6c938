# Causes of complaints, by which the Report groups them. The syntax is that of vocabulary.yaml.
late: >-
  is late, was late, arrived late, came late, hour late, hours late, days late, so late, very late,
  delayed, took too long, taking too long, taking so long, still waiting, never arrived, never came,
  hasn't arrived, not arrived, didn't arrive, not received, haven't received, not delivered
damaged: >-
  arrived broken, came broken, is broken, was broken, were broken, arrived damaged, came damaged, is
  damaged, was damaged, were damaged, was crushed, arrived crushed, squashed, was leaking
wrong_item: >-
  wrong item, wrong order, wrong product, wrong size, got the wrong, sent the wrong, sent me the
  wrong, received the wrong, not what i ordered
missing_item: >-
  is missing, was missing, were missing, are missing, missing from, you forgot, incomplete order
overcharged: >-
  charged twice, charged me twice, double charged, overcharged, charged too much, charged me more
rudeness: rude, impolite, unfriendly, unprofessional, bad service, poor service, terrible service
