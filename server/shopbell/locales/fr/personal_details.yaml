name: je suis, c'est, monsieur, madame, mme
address: rue, avenue, boulevard, chemin, impasse, habite
