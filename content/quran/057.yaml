surah: 57
name: { ar: الحديد, en: al-Hadid }
verses:
  3:
    plain: هو الأول والآخر والظاهر والباطن وهو بكل شيء عليم
    meaning: >-
      He is the First and the Last, the Manifest and the Hidden, and He has full knowledge of all
      things.
