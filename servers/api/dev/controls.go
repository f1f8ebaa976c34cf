package main

import (
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"matjjang.app/api/dev/fakeweather"
)

// controls exposes the fakes under /dev.
type controls struct {
	clock   *offsetClock
	mailer  *consoleMailer
	weather *fakeweather.FakeWeatherSource
}

// wrapHandler adds the /dev routes to apiHandler, and lets the browser preview call both.
func (controls controls) wrapHandler(apiHandler http.Handler) http.Handler {
	engine := gin.New()
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOriginFunc = isLoopbackOrigin
	corsConfig.AddAllowHeaders("Authorization")
	engine.Use(cors.New(corsConfig))

	engine.GET("/dev/sign-in-code", controls.getSignInCode)
	engine.PUT("/dev/weather", controls.setWeather)
	engine.PUT("/dev/clock", controls.setClock)
	engine.NoRoute(gin.WrapH(apiHandler))
	return engine
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
}

func (controls controls) getSignInCode(c *gin.Context) {
	code, ok := controls.mailer.codes.Load(strings.ToLower(c.Query("email")))
	if !ok {
		c.JSON(http.StatusNotFound, gin.H{"code": "not_found", "message": "no code was sent to this email"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
}

func (controls controls) setWeather(c *gin.Context) {
	var body struct {
		WeatherCondition string `json:"weatherCondition"`
	}
	err := c.ShouldBindJSON(&body)
	if err == nil {
		err = controls.weather.SetCondition(body.WeatherCondition)
	}
	sendResult(c, err)
}

// setClock moves the clock to the body's time, or back to the real time if the body has none.
func (controls controls) setClock(c *gin.Context) {
	body := struct {
		Time time.Time `json:"time"`
	}{Time: time.Now()}
	err := c.ShouldBindJSON(&body)
	if err == nil {
		controls.clock.setTime(body.Time)
	}
	sendResult(c, err)
}

func sendResult(c *gin.Context, err error) {
	if err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"code": "invalid_request", "message": err.Error()})
		return
	}
	c.Status(http.StatusNoContent)
}
