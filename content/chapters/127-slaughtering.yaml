id: 127
title:
  ar: ما يقول عند الذبح أو النحر
  en: Slaughtering or sacrificing an animal
topics: [food, hajj]
keywords:
  ar: [الأضحية, الذبيحة, عيد الأضحى, الهدي, العقيقة, ذبح الخروف, التسمية عند الذبح]
  en: [sacrifice, slaughter, Eid al-Adha, halal slaughter, sheep, goat, cow, camel]
  latin: [qurbani, qurbani ki dua, kurban, udhiyah, dhabh, zabiha, zibah karne ki dua, aqiqah, bakra eid]
entries:
  - number: 246
    sources: [Muslim 1966, Abu Dawud 2795]
    items:
      - id: 2461
        text: >-
          بِسْمِ اللَّهِ وَاللَّهُ أَكْبَرُ، اللَّهُمَّ مِنْكَ وَلَكَ، اللَّهُمَّ تَقَبَّلْ مِنِّي.
        meaning: >-
          In the name of Allah, and Allah is the Greatest. O Allah, this is from You and for You.
          O Allah, accept it from me.
