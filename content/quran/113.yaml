surah: 113
name: { ar: الفلق, en: al-Falaq }
verses:
  1:
    plain: قل أعوذ برب الفلق
    meaning: >-
      Say, “I seek refuge in the Lord of the daybreak
  2:
    plain: من شر ما خلق
    meaning: >-
      from the evil of what He has created,
  3:
    plain: ومن شر غاسق إذا وقب
    meaning: >-
      from the evil of the dark night when it closes in,
  4:
    plain: ومن شر النفاثات في العقد
    meaning: >-
      from the evil of those who blow on knots,
  5:
    plain: ومن شر حاسد إذا حسد
    meaning: >-
      and from the evil of an envious person when he envies.”
