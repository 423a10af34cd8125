id: 54
title:
  ar: الدعاء عند إغماض الميت
  en: Closing the eyes of the dead
topics: [sickness]
keywords:
  ar: [تغميض الميت, إغلاق عيني الميت, بعد الوفاة, لحظة الموت, المتوفى, بعد خروج الروح]
  en: [just died, passed away, moment of death, deceased, after death]
  latin: [mayyit, mayyat ki aankhen band karna, wafat, inteqal, marne ke baad ki dua]
entries:
  - number: 155
    # wording: the book prints the instruction باسمه after لفلان; it is not recited, so the slot and the note carry it.
    sources: [Muslim 920]
    items:
      - id: 1551
        text: >-
          اللَّهُمَّ اغْفِرْ [لِفُلَانٍ|name]، وَارْفَعْ دَرَجَتَهُ فِي الْمَهْدِيِّينَ، وَاخْلُفْهُ فِي عَقِبِهِ فِي الْغَابِرِينَ،
          وَاغْفِرْ لَنَا وَلَهُ يَا رَبَّ الْعَالَمِينَ، وَافْسَحْ لَهُ فِي قَبْرِهِ، وَنَوِّرْ لَهُ فِيهِ.
        meaning: >-
          O Allah, forgive [name], raise his rank among the rightly guided, and take care in his
          place of the descendants he leaves among those who remain. Forgive us and him, O Lord of
          the worlds. Make his grave spacious for him, and give him light in it.
        note:
          ar: >-
            يذكر الميت باسمه مكان «فلان». وللمرأة تؤنث الضمائر: «دَرَجَتَهَا»، «وَاخْلُفْهَا فِي
            عَقِبِهَا»، «لَنَا وَلَهَا»، «وَافْسَحْ لَهَا فِي قَبْرِهَا، وَنَوِّرْ لَهَا فِيهِ».
          en: >-
            Say the person’s name in the marked place. For a woman the pronouns
            are feminine: “darajatahā”, “wakhlufhā fī ʿaqibihā”, “lanā walahā”, “wafsaḥ lahā fī
            qabrihā, wanawwir lahā fīh”.
