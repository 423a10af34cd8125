surah: 18
name: { ar: الكهف, en: al-Kahf }
verses:
  1:
    plain: الحمد لله الذي أنزل على عبده الكتاب ولم يجعل له عوجا
    meaning: >-
      All praise is for Allah, who sent the Book down to His servant and put nothing crooked in
      it.
  2:
    plain: قيما لينذر بأسا شديدا من لدنه ويبشر المؤمنين الذين يعملون الصالحات أن لهم أجرا حسنا
    meaning: >-
      He made it straight, to warn of a severe punishment from Him, and to bring the believers who
      do righteous deeds the good news that a fine reward is theirs,
  3:
    plain: ماكثين فيه أبدا
    meaning: >-
      in which they will stay for ever,
  4:
    plain: وينذر الذين قالوا اتخذ الله ولدا
    meaning: >-
      and to give warning to the people who have said that Allah has taken a child.
  5:
    plain: ما لهم به من علم ولا لآبائهم كبرت كلمة تخرج من أفواههم إن يقولون إلا كذبا
    meaning: >-
      They have no knowledge of this, and neither had their forefathers. How grave a word it is
      that leaves their mouths! What they say is only a lie.
  6:
    plain: فلعلك باخع نفسك على آثارهم إن لم يؤمنوا بهذا الحديث أسفا
    meaning: >-
      Should they not believe these words, perhaps you will destroy yourself with grieving after
      them.
  7:
    plain: إنا جعلنا ما على الأرض زينة لها لنبلوهم أيهم أحسن عملا
    meaning: >-
      All that the earth bears We have placed there to adorn it, so that We may try them: whose
      deeds will be the finest?
  8:
    plain: وإنا لجاعلون ما عليها صعيدا جرزا
    meaning: >-
      And We will surely turn all that is on it into bare ground where nothing grows.
  9:
    plain: أم حسبت أن أصحاب الكهف والرقيم كانوا من آياتنا عجبا
    meaning: >-
      Or did you suppose that the people of the cave and the inscription were a wonder among Our
      signs?
  10:
    plain: إذ أوى الفتية إلى الكهف فقالوا ربنا آتنا من لدنك رحمة وهيئ لنا من أمرنا رشدا
    meaning: >-
      When the young men took shelter in the cave, they said, “Our Lord, give us mercy from
      Yourself, and prepare for us a right course in our affair.”
