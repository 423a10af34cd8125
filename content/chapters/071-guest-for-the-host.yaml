id: 71
title:
  ar: دعاء الضيف لصاحب الطعام
  en: A guest’s prayer for the host
topics: [food, people]
keywords:
  ar: [عزومة, عزيمة, وليمة, المضيف, الضيافة, شكر صاحب البيت, من أطعمك]
  en: [thank the host, invited to dinner, hospitality, eating at a friend’s house, dinner party, feast]
  latin: [dawat ki dua, mezban ke liye dua, mehman, daawat khane ke baad, dayf, walima]
entries:
  - number: 182
    sources: [Muslim 2042]
    items:
      - id: 1821
        text: >-
          اللَّهُمَّ بَارِكْ لَهُمْ فِيمَا رَزَقْتَهُمْ، وَاغْفِرْ لَهُمْ، وَارْحَمْهُمْ.
        meaning: >-
          O Allah, bless them in what You have provided for them, forgive them, and have mercy on
          them.
