id: 17
title:
  ar: دعاء الركوع
  en: Bowing in prayer (ruku)
topics: [prayer]
keywords:
  ar: [أذكار الركوع, تسبيح الركوع, أثناء الركوع, راكع, الركعة]
  en: [bow, while bowing, bowing down, bending in prayer, glorifying in ruku]
  latin: [ruku, rukoo, rukuh, ruku ki tasbeeh, ruku ki dua, namaz mein ruku, subhana rabbiyal azeem]
entries:
  - number: 33
    sources: [Abu Dawud 871, Tirmidhi 262]
    items:
      - id: 331
        repeat: 3
        text: >-
          سُبْحَانَ رَبِّيَ الْعَظِيمِ.
        meaning: >-
          Glory be to my Lord, the Magnificent.
  - number: 34
    sources: [Bukhari 794, Muslim 484]
    items:
      - id: 341
        text: >-
          سُبْحَانَكَ اللَّهُمَّ رَبَّنَا وَبِحَمْدِكَ، اللَّهُمَّ اغْفِرْ لِي.
        meaning: >-
          Glory and praise be to You, O Allah, our Lord. O Allah, forgive me.
  - number: 35
    sources: [Muslim 487, Abu Dawud 872]
    items:
      - id: 351
        text: >-
          سُبُّوحٌ قُدُّوسٌ، رَبُّ الْمَلَائِكَةِ وَالرُّوحِ.
        meaning: >-
          All-Glorious, All-Holy is the Lord of the angels and the Spirit.
  - number: 36
    sources: [Muslim 771]
    items:
      - id: 361
        text: >-
          اللَّهُمَّ لَكَ رَكَعْتُ، وَبِكَ آمَنْتُ، وَلَكَ أَسْلَمْتُ، خَشَعَ لَكَ سَمْعِي وَبَصَرِي، وَمُخِّي وَعَظْمِي وَعَصَبِي، وَمَا اسْتَقَلَّتْ بِهِ قَدَمِي.
        meaning: >-
          O Allah, to You I bow, in You I believe and to You I submit. Humbled before You are my hearing and my sight, my marrow, my bones and my sinews, and all that my feet carry.
  - number: 37
    sources: [Abu Dawud 873, Nasa'i 1132]
    items:
      - id: 371
        text: >-
          سُبْحَانَ ذِي الْجَبَرُوتِ وَالْمَلَكُوتِ وَالْكِبْرِيَاءِ وَالْعَظَمَةِ.
        meaning: >-
          Glory be to the One to whom belong irresistible might, sovereignty, grandeur and magnificence.
