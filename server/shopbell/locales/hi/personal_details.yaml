name: main, shri
address: गली, सड़क, मार्ग, नगर, gali, road, nagar
