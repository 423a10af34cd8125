id: 32
title:
  ar: دعاء قنوت الوتر
  en: Qunut in the Witr prayer
topics: [prayer]
keywords:
  ar: [دعاء القنوت, صلاة الوتر, الشفع والوتر, قيام الليل, صلاة الليل, التهجد, التراويح, طلب الهداية]
  en: [night prayer, last prayer of the night, odd-numbered prayer, standing supplication, Ramadan night prayer]
  latin: [qunut, qunoot, kunut, dua e qunoot, dua al qunut, witr, witar, vitr, witr namaz ki dua, tahajjud, taraweeh, qiyam al layl]
entries:
  - number: 116
    sources: [Abu Dawud 1425, Tirmidhi 464]
    items:
      - id: 1161
        name: { ar: دعاء القنوت, en: Dua al-Qunut }
        text: >-
          اللَّهُمَّ اهْدِنِي فِيمَنْ هَدَيْتَ، وَعَافِنِي فِيمَنْ عَافَيْتَ، وَتَوَلَّنِي فِيمَنْ تَوَلَّيْتَ، وَبَارِكْ لِي فِيمَا أَعْطَيْتَ، وَقِنِي شَرَّ مَا قَضَيْتَ، فَإِنَّكَ تَقْضِي وَلَا يُقْضَى عَلَيْكَ، إِنَّهُ لَا يَذِلُّ مَنْ وَالَيْتَ، وَلَا يَعِزُّ مَنْ عَادَيْتَ، تَبَارَكْتَ رَبَّنَا وَتَعَالَيْتَ.
        meaning: >-
          O Allah, guide me among those You have guided, grant me well-being among those You have granted well-being, and take me into Your care among those You have taken into Your care. Bless me in what You have given, and protect me from the evil of what You have decreed, for You decree and no one decrees over You. No one whom You befriend is humiliated, and no one whom You oppose is honoured. Blessed are You, our Lord, and exalted.
  - number: 117
    sources: [Abu Dawud 1427, Tirmidhi 3566]
    items:
      - id: 1171
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِرِضَاكَ مِنْ سَخَطِكَ، وَبِمُعَافَاتِكَ مِنْ عُقُوبَتِكَ، وَأَعُوذُ بِكَ مِنْكَ، لَا أُحْصِي ثَنَاءً عَلَيْكَ، أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ.
        meaning: >-
          O Allah, I seek refuge in Your pleasure from Your anger, and in Your pardon from Your
          punishment, and I seek refuge in You from You. I can never praise You in full; You are
          as You have praised Yourself.
  - number: 118
    sources: [Bayhaqi 2/211]
    uncheckedSources: [Bayhaqi 2/211]
    items:
      - id: 1181
        text: >-
          اللَّهُمَّ إِيَّاكَ نَعْبُدُ، وَلَكَ نُصَلِّي وَنَسْجُدُ، وَإِلَيْكَ نَسْعَى وَنَحْفِدُ، نَرْجُو رَحْمَتَكَ، وَنَخْشَى عَذَابَكَ، إِنَّ عَذَابَكَ بِالْكَافِرِينَ مُلْحَقٌ، اللَّهُمَّ إِنَّا نَسْتَعِينُكَ، وَنَسْتَغْفِرُكَ، وَنُثْنِي عَلَيْكَ الْخَيْرَ، وَلَا نَكْفُرُكَ، وَنُؤْمِنُ بِكَ، وَنَخْضَعُ لَكَ، وَنَخْلَعُ مَنْ يَكْفُرُكَ.
        meaning: >-
          O Allah, You alone we worship, to You we pray and prostrate, and towards You we strive and hasten to serve. We hope for Your mercy and we fear Your punishment; Your punishment will surely overtake the disbelievers. O Allah, we ask for Your help and we ask for Your forgiveness. We praise You with all that is good and we are not ungrateful to You. We believe in You, we submit to You, and we disown whoever disbelieves in You.
        note:
          ar: من قنوت الصحابي عمر بن الخطاب رضي الله عنه.
          en: These are the words of the Companion Umar ibn al-Khattab.
