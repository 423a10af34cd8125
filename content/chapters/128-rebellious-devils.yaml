id: 128
title:
  ar: ما يقول لرد كيد مردة الشياطين
  en: Against the schemes of rebellious devils
topics: [distress]
keywords:
  ar: [الجن, طرد الشياطين, الحماية من الجن, التحصين, الرقية, السحر, المس, كلمات الله التامات]
  en: [protection from jinn, demons, evil spirits, devils, black magic, protection from evil, perfect words of Allah]
  latin: [jinn, jinnat se hifazat, shayatin, shaitan se bachne ki dua, ruqyah, sihr, jadu, kalimatillah at-tammat]
entries:
  - number: 247
    sources: [Ahmad 15461]
    uncheckedSources: [Ahmad 15461]
    items:
      - id: 2471
        text: >-
          أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ الَّتِي لَا يُجَاوِزُهُنَّ بَرٌّ وَلَا فَاجِرٌ، مِنْ شَرِّ مَا خَلَقَ وَبَرَأَ وَذَرَأَ،
          وَمِنْ شَرِّ مَا يَنْزِلُ مِنَ السَّمَاءِ، وَمِنْ شَرِّ مَا يَعْرُجُ فِيهَا، وَمِنْ شَرِّ مَا ذَرَأَ فِي الْأَرْضِ، وَمِنْ شَرِّ
          مَا يَخْرُجُ مِنْهَا، وَمِنْ شَرِّ فِتَنِ اللَّيْلِ وَالنَّهَارِ، وَمِنْ شَرِّ كُلِّ طَارِقٍ إِلَّا طَارِقًا يَطْرُقُ بِخَيْرٍ يَا
          رَحْمَنُ.
        meaning: >-
          I seek refuge in the perfect words of Allah, which no one, righteous or wicked, can pass
          beyond, from the evil of what He has created, brought into being and spread abroad; from
          the evil of what comes down from the sky and from the evil of what goes up into it; from
          the evil of what He has spread in the earth and from the evil of what comes out of it;
          from the evil of the trials of night and day; and from the evil of everything that comes
          by night, except what comes bringing good, O Most Compassionate.
