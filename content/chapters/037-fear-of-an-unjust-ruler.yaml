id: 37
title:
  ar: دعاء من خاف ظلم السلطان
  en: Fearing a ruler’s injustice
topics: [distress]
keywords:
  ar: [الظلم, الظالم, دعاء المظلوم, الحاكم الظالم, الخوف من الظالم, الطاغية, البطش, القهر, مدير ظالم]
  en: [oppression, oppressor, oppressed, tyrant, unjust ruler, persecution, abuse of power, unfair treatment, government]
  latin: [zulm, dhulm, zalim, mazloom, zalim se bachne ki dua, zalim hukmaran, zalim badshah]
entries:
  - number: 129
    sources: [al-Adab al-Mufrad 707]
    items:
      - id: 1291
        text: >-
          اللَّهُمَّ رَبَّ السَّمَاوَاتِ السَّبْعِ، وَرَبَّ الْعَرْشِ الْعَظِيمِ، كُنْ لِي جَارًا مِنْ [فُلَانِ بْنِ فُلَانٍ|name, son of name]، وَأَحْزَابِهِ مِنْ خَلَائِقِكَ، أَنْ يَفْرُطَ عَلَيَّ أَحَدٌ مِنْهُمْ أَوْ يَطْغَى، عَزَّ جَارُكَ، وَجَلَّ ثَنَاؤُكَ، وَلَا إِلَهَ إِلَّا أَنْتَ.
        meaning: >-
          O Allah, Lord of the seven heavens and Lord of the mighty Throne, be my protector from [name, son of name] and his allies among Your creatures, so that none of them rushes to harm me or oppresses me. Mighty is the one You protect, glorious is Your praise, and there is no god but You.
        note:
          ar: من قول الصحابي عبد الله بن مسعود رضي الله عنه.
          en: These are the words of the Companion Abdullah ibn Mas’ud.
  - number: 130
    sources: [al-Adab al-Mufrad 708]
    items:
      - id: 1301
        repeat: 3
        text: >-
          اللَّهُ أَكْبَرُ، اللَّهُ أَعَزُّ مِنْ خَلْقِهِ جَمِيعًا، اللَّهُ أَعَزُّ مِمَّا أَخَافُ وَأَحْذَرُ، أَعُوذُ بِاللَّهِ الَّذِي لَا إِلَهَ إِلَّا هُوَ، الْمُمْسِكِ السَّمَاوَاتِ السَّبْعِ أَنْ يَقَعْنَ عَلَى الْأَرْضِ إِلَّا بِإِذْنِهِ، مِنْ شَرِّ عَبْدِكَ [فُلَانٍ|name]، وَجُنُودِهِ وَأَتْبَاعِهِ وَأَشْيَاعِهِ، مِنَ الْجِنِّ وَالْإِنْسِ، اللَّهُمَّ كُنْ لِي جَارًا مِنْ شَرِّهِمْ، جَلَّ ثَنَاؤُكَ، وَعَزَّ جَارُكَ، وَتَبَارَكَ اسْمُكَ، وَلَا إِلَهَ غَيْرُكَ.
        meaning: >-
          Allah is the Greatest. Allah is mightier than all His creation. Allah is mightier than what I fear and dread. I seek refuge in Allah, besides whom there is no god, who keeps the seven heavens from falling upon the earth except by His permission, from the evil of Your servant [name], and of his troops, his followers and his supporters among jinn and humankind. O Allah, be my protector from their evil. Glorious is Your praise, mighty is the one You protect, blessed is Your name, and there is no god other than You.
        note:
          ar: من قول الصحابي عبد الله بن عباس رضي الله عنهما.
          en: These are the words of the Companion Abdullah ibn Abbas.
