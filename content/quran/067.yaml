surah: 67
name: { ar: الملك, en: al-Mulk }
verses:
  1:
    plain: تبارك الذي بيده الملك وهو على كل شيء قدير
    meaning: >-
      Blessed is the One in whose hand is the dominion, and He has power over all things;
  2:
    plain: الذي خلق الموت والحياة ليبلوكم أيكم أحسن عملا وهو العزيز الغفور
    meaning: >-
      the One who made death and life so that He may try you: whose deeds will be the finest? He
      is the Almighty, the Most Forgiving,
  3:
    plain: الذي خلق سبع سماوات طباقا ما ترى في خلق الرحمن من تفاوت فارجع البصر هل ترى من فطور
    meaning: >-
      the One who created seven heavens, layer upon layer. You see nothing out of proportion in
      the creation of the Most Compassionate. Look again: do you see any cracks?
  4:
    plain: ثم ارجع البصر كرتين ينقلب إليك البصر خاسئا وهو حسير
    meaning: >-
      Then look again, and yet again: your sight will come back to you defeated and worn out.
  5:
    plain: ولقد زينا السماء الدنيا بمصابيح وجعلناها رجوما للشياطين وأعتدنا لهم عذاب السعير
    meaning: >-
      We have certainly adorned the nearest heaven with lamps and made them missiles against the
      devils, for whom We have prepared the punishment of the Blaze.
  6:
    plain: وللذين كفروا بربهم عذاب جهنم وبئس المصير
    meaning: >-
      Those who disbelieve in their Lord will have the punishment of Hell, and what a wretched end
      that is!
  7:
    plain: إذا ألقوا فيها سمعوا لها شهيقا وهي تفور
    meaning: >-
      When they are thrown into it, they will hear it draw a roaring breath as it boils,
  8:
    plain: تكاد تميز من الغيظ كلما ألقي فيها فوج سألهم خزنتها ألم يأتكم نذير
    meaning: >-
      almost tearing itself apart with rage. Each time a crowd is thrown into it, its keepers will
      ask them, “Did no warner come to you?”
  9:
    plain: قالوا بلى قد جاءنا نذير فكذبنا وقلنا ما نزل الله من شيء إن أنتم إلا في ضلال كبير
    meaning: >-
      They will say, “Yes, a warner did come to us, but we called it a lie and said, ‘Allah has
      sent nothing down. You are simply far astray.’”
  10:
    plain: وقالوا لو كنا نسمع أو نعقل ما كنا في أصحاب السعير
    meaning: >-
      And they will say, “Had we listened or used our reason, we would not be among the people of
      the Blaze.”
  11:
    plain: فاعترفوا بذنبهم فسحقا لأصحاب السعير
    meaning: >-
      So they will admit their sin. Away, then, with the people of the Blaze!
  12:
    plain: إن الذين يخشون ربهم بالغيب لهم مغفرة وأجر كبير
    meaning: >-
      Those who stand in awe of their Lord, unseen, will surely have forgiveness and a great
      reward.
  13:
    plain: وأسروا قولكم أو اجهروا به إنه عليم بذات الصدور
    meaning: >-
      Keep your words secret or say them aloud: He knows full well what hearts hold.
  14:
    plain: ألا يعلم من خلق وهو اللطيف الخبير
    meaning: >-
      Would the One who created not know, when He is the Most Subtle, the All-Aware?
  15:
    plain: هو الذي جعل لكم الأرض ذلولا فامشوا في مناكبها وكلوا من رزقه وإليه النشور
    meaning: >-
      He is the One who tamed the earth for you, so walk through its regions and eat of what He
      provides. And to Him is the resurrection.
  16:
    plain: أأمنتم من في السماء أن يخسف بكم الأرض فإذا هي تمور
    meaning: >-
      Have you some guarantee against Him who is in heaven sinking the earth under you, so that
      all at once it heaves?
  17:
    plain: أم أمنتم من في السماء أن يرسل عليكم حاصبا فستعلمون كيف نذير
    meaning: >-
      Or have you some guarantee against Him who is in heaven loosing a storm of stones on you?
      Then you will know what My warning meant.
  18:
    plain: ولقد كذب الذين من قبلهم فكيف كان نكير
    meaning: >-
      Those before them certainly denied the truth, and how terrible was My rebuke!
  19:
    plain: أولم يروا إلى الطير فوقهم صافات ويقبضن ما يمسكهن إلا الرحمن إنه بكل شيء بصير
    meaning: >-
      Have they not looked at the birds above them, spreading their wings and drawing them in? No
      one holds them up but the Most Compassionate. Truly He sees all things.
  20:
    plain: أمن هذا الذي هو جند لكم ينصركم من دون الرحمن إن الكافرون إلا في غرور
    meaning: >-
      Or who is there to be an army for you and help you, apart from the Most Compassionate? The
      disbelievers are simply deluded.
  21:
    plain: أمن هذا الذي يرزقكم إن أمسك رزقه بل لجوا في عتو ونفور
    meaning: >-
      Or who is there to provide for you if He holds back His provision? Yet they carry on in
      defiance and aversion.
  22:
    plain: أفمن يمشي مكبا على وجهه أهدى أمن يمشي سويا على صراط مستقيم
    meaning: >-
      Who, then, is better guided: someone who goes along fallen on his face, or someone who walks
      upright on a straight path?
  23:
    plain: قل هو الذي أنشأكم وجعل لكم السمع والأبصار والأفئدة قليلا ما تشكرون
    meaning: >-
      Say, “It was He who first made you, and who gave you hearing, sight and hearts. How little
      thanks you give!”
  24:
    plain: قل هو الذي ذرأكم في الأرض وإليه تحشرون
    meaning: >-
      Say, “It was He who spread you across the earth, and it is to Him that you will be brought
      together.”
  25:
    plain: ويقولون متى هذا الوعد إن كنتم صادقين
    meaning: >-
      They say, “When will this promise come about, if you are telling the truth?”
  26:
    plain: قل إنما العلم عند الله وإنما أنا نذير مبين
    meaning: >-
      Say, “That knowledge is with Allah alone, and I am only one who gives clear warning.”
  27:
    plain: فلما رأوه زلفة سيئت وجوه الذين كفروا وقيل هذا الذي كنتم به تدعون
    meaning: >-
      When they see it close at hand, the faces of those who disbelieved will be stricken, and it
      will be said, “This is what you kept calling for.”
  28:
    plain: قل أرأيتم إن أهلكني الله ومن معي أو رحمنا فمن يجير الكافرين من عذاب أليم
    meaning: >-
      Say, “Tell me: whether Allah makes me and those with me perish or has mercy on us, who will
      shelter the disbelievers from a painful punishment?”
  29:
    plain: قل هو الرحمن آمنا به وعليه توكلنا فستعلمون من هو في ضلال مبين
    meaning: >-
      Say, “He is the Most Compassionate. We believe in Him, and in Him we have put our trust.
      Soon you will learn who is plainly astray.”
  30:
    plain: قل أرأيتم إن أصبح ماؤكم غورا فمن يأتيكم بماء معين
    meaning: >-
      Say, “Tell me: if your water were to sink deep into the ground, who would bring you flowing
      water?”
