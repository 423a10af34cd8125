id: 74
title:
  ar: دعاء الصائم إذا حضر الطعام ولم يفطر
  en: When offered a meal while fasting
topics: [food, people]
keywords:
  ar: [إجابة الدعوة, عزومة وأنا صائم, صيام التطوع, صوم النافلة, وليمة]
  en: [invited while fasting, accepting an invitation, voluntary fast, declining food, keeping the fast]
  latin: [roze mein dawat, nafl roza, rozedar, sawm, saim]
entries:
  - number: 185
    sources: [Muslim 1431]
    items:
      - id: 1851
        kind: guidance
        text: >-
          «إِذَا دُعِيَ أَحَدُكُمْ فَلْيُجِبْ، فَإِنْ كَانَ صَائِمًا فَلْيُصَلِّ، وَإِنْ كَانَ مُفْطِرًا فَلْيَطْعَمْ»، وَمَعْنَى
          فَلْيُصَلِّ: أَيْ فَلْيَدْعُ.
        meaning: >-
          “When any of you is invited, let him accept. If he is fasting, let him pray, and if he is
          not fasting, let him eat.” Here “let him pray” means “let him make supplication”.
