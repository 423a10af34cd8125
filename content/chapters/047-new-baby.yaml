id: 47
title:
  ar: تهنئة المولود له وجوابه
  en: Congratulating a new parent, and the reply
topics: [home, people]
keywords:
  ar: [مولود جديد, مولودة, ولادة, مبروك المولود, عقيقة, طفل رضيع, بيبي, الرد على التهنئة]
  en: [new baby, newborn, birth, congratulations, baby boy, baby girl, childbirth, became a father, became a mother]
  latin: [mawlud, aqiqah, aqeeqa, bache ki paidaish ki dua, bache ki mubarakbad, tahniah]
entries:
  - number: 145
    sources: [al-Adhkar (Nawawi)]
    uncheckedSources: [al-Adhkar (Nawawi)]
    items:
      - id: 1451
        text: >-
          بَارَكَ اللَّهُ لَكَ فِي الْمَوْهُوبِ لَكَ، وَشَكَرْتَ الْوَاهِبَ، وَبَلَغَ أَشُدَّهُ، وَرُزِقْتَ بِرَّهُ.
        meaning: >-
          May Allah bless you in the child given to you. May you thank the Giver, may the child
          reach full strength, and may you be granted his dutiful kindness.
        note:
          ar: تقال لمن رزق بمولود، وهي وجوابها مما ذكره الإمام النووي.
          en: Said to someone who has had a child. This wording and its reply are given by the scholar al-Nawawi.
      - id: 1452
        role: reply
        text: >-
          بَارَكَ اللَّهُ لَكَ وَبَارَكَ عَلَيْكَ، وَجَزَاكَ اللَّهُ خَيْرًا، وَرَزَقَكَ اللَّهُ مِثْلَهُ، وَأَجْزَلَ ثَوَابَكَ.
        meaning: >-
          May Allah bless you and send blessings upon you. May Allah reward you with good, may Allah
          grant you the same, and may He make your reward plentiful.
        note:
          ar: يرد بها المهنأ على من هنأه.
          en: The parent who was congratulated answers with this.
