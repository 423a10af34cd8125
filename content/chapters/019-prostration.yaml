id: 19
title:
  ar: دعاء السجود
  en: Prostrating in prayer (sujud)
topics: [prayer]
keywords:
  ar: [أذكار السجود, تسبيح السجود, أثناء السجود, السجدة, ساجد]
  en: [prostration, prostrate, while prostrating, forehead on the ground, glorifying in sujud]
  latin: [sujud, sujood, sajda, sajdah, sajde ki dua, sajde ki tasbeeh, namaz mein sajda, subhana rabbiyal ala]
entries:
  - number: 41
    sources: [Abu Dawud 871, Tirmidhi 262]
    items:
      - id: 411
        repeat: 3
        text: >-
          سُبْحَانَ رَبِّيَ الْأَعْلَى.
        meaning: >-
          Glory be to my Lord, the Most High.
  - number: 42
    sources: [Bukhari 794, Muslim 484]
    items:
      - id: 421
        text: >-
          سُبْحَانَكَ اللَّهُمَّ رَبَّنَا وَبِحَمْدِكَ، اللَّهُمَّ اغْفِرْ لِي.
        meaning: >-
          Glory and praise be to You, O Allah, our Lord. O Allah, forgive me.
  - number: 43
    sources: [Muslim 487, Abu Dawud 872]
    items:
      - id: 431
        text: >-
          سُبُّوحٌ قُدُّوسٌ، رَبُّ الْمَلَائِكَةِ وَالرُّوحِ.
        meaning: >-
          All-Glorious, All-Holy is the Lord of the angels and the Spirit.
  - number: 44
    sources: [Muslim 771]
    items:
      - id: 441
        text: >-
          اللَّهُمَّ لَكَ سَجَدْتُ، وَبِكَ آمَنْتُ، وَلَكَ أَسْلَمْتُ، سَجَدَ وَجْهِيَ لِلَّذِي خَلَقَهُ وَصَوَّرَهُ، وَشَقَّ سَمْعَهُ وَبَصَرَهُ، تَبَارَكَ اللَّهُ أَحْسَنُ الْخَالِقِينَ.
        meaning: >-
          O Allah, to You I prostrate, in You I believe and to You I submit. My face lies prostrate before the One who created it, shaped it and opened its hearing and its sight. Blessed is Allah, the best of creators.
  - number: 45
    sources: [Abu Dawud 873, Nasa'i 1132]
    items:
      - id: 451
        text: >-
          سُبْحَانَ ذِي الْجَبَرُوتِ وَالْمَلَكُوتِ وَالْكِبْرِيَاءِ وَالْعَظَمَةِ.
        meaning: >-
          Glory be to the One to whom belong irresistible might, sovereignty, grandeur and magnificence.
  - number: 46
    # عَلَانِيَة has a light ya, as in Qur’an 2:274; the shadda of some editions is a misprint.
    sources: [Muslim 483]
    items:
      - id: 461
        text: >-
          اللَّهُمَّ اغْفِرْ لِي ذَنْبِي كُلَّهُ، دِقَّهُ وَجِلَّهُ، وَأَوَّلَهُ وَآخِرَهُ، وَعَلَانِيَتَهُ وَسِرَّهُ.
        meaning: >-
          O Allah, forgive me all my sins: the slight and the grave, the first and the last, the open and the secret.
  - number: 47
    sources: [Muslim 486]
    items:
      - id: 471
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِرِضَاكَ مِنْ سَخَطِكَ، وَبِمُعَافَاتِكَ مِنْ عُقُوبَتِكَ، وَأَعُوذُ بِكَ مِنْكَ، لَا أُحْصِي ثَنَاءً عَلَيْكَ، أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ.
        meaning: >-
          O Allah, I seek refuge in Your pleasure from Your anger, and in Your pardon from Your punishment, and I seek refuge in You from You. I can never praise You in full; You are as You have praised Yourself.
