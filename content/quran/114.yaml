surah: 114
name: { ar: الناس, en: an-Nas }
verses:
  1:
    plain: قل أعوذ برب الناس
    meaning: >-
      Say, “I seek refuge in the Lord of all people,
  2:
    plain: ملك الناس
    meaning: >-
      the King of all people,
  3:
    plain: إله الناس
    meaning: >-
      the God of all people,
  4:
    plain: من شر الوسواس الخناس
    meaning: >-
      from the evil of the whisperer who slinks away,
  5:
    plain: الذي يوسوس في صدور الناس
    meaning: >-
      who whispers in people’s hearts,
  6:
    plain: من الجنة والناس
    meaning: >-
      whether he is of the jinn or of people.”
